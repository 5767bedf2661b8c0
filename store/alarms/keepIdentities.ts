import isEqual from 'fast-deep-equal';

/** Returns `next`, reusing what is unchanged from `previous`, so that only changed records re-render. */
export function keepIdentities<T extends { id: string }>(previous: T[], next: T[]): T[] {
  if (isEqual(previous, next)) return previous;

  const previousById = new Map(previous.map((record) => [record.id, record]));
  return next.map((record) => {
    const previousRecord = previousById.get(record.id);
    return previousRecord && isEqual(previousRecord, record) ? previousRecord : record;
  });
}
