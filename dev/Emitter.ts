/** The listener list behind each stand-in's `subscribe`. */
export class Emitter {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notifyListeners(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
