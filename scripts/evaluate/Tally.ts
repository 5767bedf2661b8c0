/** Counts how many trials were accepted. */
export class Tally {
  acceptedCount = 0;
  private trialCount = 0;

  addTrial(isAccepted: boolean): void {
    this.trialCount += 1;
    if (isAccepted) this.acceptedCount += 1;
  }

  /** From 0 to 1; NaN with no trials, which JSON prints as null. */
  getRate(): number {
    return this.acceptedCount / this.trialCount;
  }

  toString(): string {
    if (this.trialCount === 0) return 'no trials';
    return `${this.acceptedCount}/${this.trialCount} (${(100 * this.getRate()).toPrecision(3)}%)`;
  }
}

export function printTallies(title: string, namedTallies: [string, Tally][]): void {
  const nameWidth = Math.max(...namedTallies.map(([name]) => name.length));
  const lines = namedTallies.map(([name, tally]) => `  ${name.padEnd(nameWidth)}  ${tally.toString()}`);
  console.log([title, ...lines, ''].join('\n'));
}
