/** Changes the process time zone until the end of the current test. Available in `*.test.ts` files. */
declare function setTimeZone(timeZone: string): void;
