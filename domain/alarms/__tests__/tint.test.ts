import type { AlarmDraft } from '../alarm';
import { createTintedDraft, getTintIndex } from '../tint';

function createDrafts(draftCount: number) {
  const drafts: AlarmDraft[] = [];
  while (drafts.length < draftCount) drafts.push(createTintedDraft(drafts));
  return drafts;
}

it('uses all eight tints before it repeats one', () => {
  expect(createDrafts(10).map(({ id }) => getTintIndex(id))).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 0, 1]);
});

it('reuses the tint of a deleted alarm', () => {
  const [first, deleted, third] = createDrafts(3);

  expect(getTintIndex(createTintedDraft([first, third]).id)).toBe(getTintIndex(deleted.id));
});

it('gives the first tint to an id with no tint digit', () => {
  expect(getTintIndex('gym')).toBe(0);
});
