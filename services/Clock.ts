export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of every wall-clock minute. Returns the function that unsubscribes. */
  subscribeToMinutes(listener: () => void): () => void;
}
