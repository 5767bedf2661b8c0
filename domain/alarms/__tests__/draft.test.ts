import { applyDraft, createAlarmDraft, findDraftErrors, toAlarmDraft } from '../draft';

const NOW = new Date('2027-01-11T06:00');

describe('findDraftErrors', () => {
  it('accepts the default draft', () => {
    expect(findDraftErrors(createAlarmDraft())).toBeNull();
  });

  it.each(['起'.repeat(19) + '🐼', '✌🏽'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20), `  ${'a'.repeat(20)}\n`])(
    'accepts the 20-grapheme label %j',
    (label) => {
      expect(findDraftErrors({ ...createAlarmDraft(), label })).toBeNull();
    },
  );

  it.each([
    ['a 21-grapheme label', { label: '起'.repeat(21) }, { label: 'tooLong' }],
    ['one letter under 1,000 combining marks', { label: 'a' + '\u0301'.repeat(1000) }, { label: 'tooLong' }],
    ['custom repeat with no days', { repeat: 'custom' as const }, { days: 'noDays' }],
    ['hour 24', { hour: 24 }, { time: 'outOfRange' }],
    ['minute 60', { minute: 60 }, { time: 'outOfRange' }],
    ['a minute that is not a number', { minute: NaN }, { time: 'outOfRange' }],
    ['avatar 9', { avatarId: 9 }, { avatarId: 'unknown' }],
    ['ringtone 5', { ringtoneId: 5 }, { ringtoneId: 'unknown' }],
  ])('refuses %s', (_title, changes, expected) => {
    expect(findDraftErrors({ ...createAlarmDraft(), ...changes })).toEqual(expected);
  });
});

describe('applyDraft', () => {
  it.each([
    ['  Morning \n\t run ', 'Morning run'],
    ['\u200b \u200b', ''],
    ['<b>%s</b> & "co"', '<b>%s</b> & "co"'],
  ])('stores the label %j as %j', (label, expected) => {
    expect(applyDraft({ ...createAlarmDraft(), label }, undefined, NOW).label).toBe(expected);
  });

  it('stores custom days once each, in order', () => {
    const draft = { ...createAlarmDraft(), repeat: 'custom' as const, days: [7, 4, 4] };

    expect(applyDraft(draft, undefined, NOW).days).toEqual([4, 7]);
  });

  it('keeps the creation time of the alarm that it replaces', () => {
    const saved = applyDraft(createAlarmDraft(), undefined, NOW);

    const edited = applyDraft(toAlarmDraft(saved), saved, new Date('2027-02-01T12:00'));

    expect(edited.createdAt).toBe(NOW.toISOString());
  });
});
