import { z } from 'zod';

import { FakeStorage } from '@/dev/FakeStorage';

import { Repository } from '../Repository';

const NOTES = { key: 'notes', schema: z.object({ text: z.string() }) };
const TRUNCATED_JSON = '{"version":1,"records":[{"text":"fir';
const MIXED_JSON = '{"version":1,"records":[{"text":"first"},{"text":7}]}';
const NEWER_JSON = '{"version":2,"rows":[]}';

function createRepository(storedValue?: string) {
  const storage = new FakeStorage();
  if (storedValue !== undefined) storage.values.set(NOTES.key, storedValue);
  const reportProblem = jest.fn();
  return { storage, reportProblem, repository: new Repository(storage, reportProblem) };
}

function appendNote(repository: Repository, text: string) {
  return repository.updateRecords(NOTES, (notes) => [...notes, { text }]);
}

function parseStoredValue(storage: FakeStorage) {
  return JSON.parse(String(storage.values.get(NOTES.key)));
}

describe('readRecords', () => {
  test('reads a missing key as an empty collection', async () => {
    const { repository } = createRepository();

    expect(await repository.readRecords(NOTES)).toEqual({
      records: [],
      problem: null,
      hasQuarantinedEntries: false,
    });
  });

  test('returns the valid records beside an invalid one', async () => {
    const { repository } = createRepository(MIXED_JSON);

    expect(await repository.readRecords(NOTES)).toEqual({
      records: [{ text: 'first' }],
      problem: 'invalidRecords',
      hasQuarantinedEntries: false,
    });
  });

  test.each([
    ['truncated JSON', TRUNCATED_JSON, 'invalidRecords'],
    ['JSON that is not an envelope', '[1, 2]', 'invalidRecords'],
    ['a newer version', NEWER_JSON, 'newerVersion'],
  ])('reports %s', async (_description, storedValue, expectedProblem) => {
    const { repository, reportProblem } = createRepository(storedValue);

    await repository.readRecords(NOTES);

    expect(reportProblem).toHaveBeenLastCalledWith(NOTES, expectedProblem);
  });

  test('reports a rejected storage call instead of rejecting', async () => {
    const { repository, storage } = createRepository();
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    expect(await repository.readRecords(NOTES)).toEqual({
      records: [],
      problem: 'readFailed',
      hasQuarantinedEntries: false,
    });
  });
});

describe('updateRecords', () => {
  test('stores the records with the storage version', async () => {
    const { repository, storage } = createRepository();

    await appendNote(repository, 'first');

    expect(parseStoredValue(storage)).toEqual({ version: 1, records: [{ text: 'first' }], quarantined: [] });
  });

  test('applies overlapping updates in call order', async () => {
    const { repository } = createRepository();

    await Promise.all([appendNote(repository, 'first'), appendNote(repository, 'second')]);

    expect((await repository.readRecords(NOTES)).records).toEqual([{ text: 'first' }, { text: 'second' }]);
  });

  test('keeps an invalid record', async () => {
    const { repository, storage } = createRepository(MIXED_JSON);

    await appendNote(repository, 'second');

    expect(parseStoredValue(storage).records).toContainEqual({ text: 7 });
  });

  test('keeps the text of truncated JSON', async () => {
    const { repository, storage } = createRepository(TRUNCATED_JSON);

    await appendNote(repository, 'second');

    expect(parseStoredValue(storage).records).toEqual([{ text: 'second' }, TRUNCATED_JSON]);
  });

  test('refuses to overwrite a newer version', async () => {
    const { repository, storage } = createRepository(NEWER_JSON);

    await expect(appendNote(repository, 'second')).rejects.toThrow('key "notes": newerVersion');

    expect(storage.values.get(NOTES.key)).toBe(NEWER_JSON);
  });

  test('refuses to overwrite a value that could not be read', async () => {
    const { repository, storage } = createRepository(MIXED_JSON);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    await expect(appendNote(repository, 'second')).rejects.toThrow('key "notes": readFailed');

    expect(storage.values.get(NOTES.key)).toBe(MIXED_JSON);
  });
});

describe('quarantineInvalidRecords', () => {
  test('clears the problem', async () => {
    const { repository } = createRepository(MIXED_JSON);

    await repository.quarantineInvalidRecords(NOTES);

    expect(await repository.readRecords(NOTES)).toEqual({
      records: [{ text: 'first' }],
      problem: null,
      hasQuarantinedEntries: true,
    });
  });

  test('keeps the invalid record through later writes', async () => {
    const { repository, storage } = createRepository(MIXED_JSON);
    await repository.quarantineInvalidRecords(NOTES);

    await appendNote(repository, 'second');

    expect(parseStoredValue(storage).quarantined).toEqual([{ text: 7 }]);
  });
});

test('listKeys returns the keys with a prefix in ascending order', async () => {
  const { repository, storage } = createRepository();
  ['photos:2027-02', 'alarms', 'photos:2026-12'].forEach((key) => storage.values.set(key, ''));

  expect(await repository.listKeys('photos:')).toEqual(['photos:2026-12', 'photos:2027-02']);
});
