import { buildDraft } from '@/test/alarms';

import { areDraftsEqual, toggleWeekday } from '../editing';

describe('toggleWeekday', () => {
  it('removes a day from a named repeat mode', () => {
    expect(toggleWeekday({ repeat: 'weekdays', days: [] }, 5)).toEqual({
      repeat: 'custom',
      days: [1, 2, 3, 4],
    });
  });

  it('selects the named repeat mode that has the resulting days', () => {
    expect(toggleWeekday({ repeat: 'custom', days: [7] }, 6).repeat).toBe('weekends');
  });

  it('stays custom when the last day is removed', () => {
    expect(toggleWeekday({ repeat: 'custom', days: [4] }, 4)).toEqual({ repeat: 'custom', days: [] });
  });

  it('starts a one-time alarm from no days, whatever was chosen earlier', () => {
    expect(toggleWeekday({ repeat: 'once', days: [1, 2] }, 4)).toEqual({ repeat: 'custom', days: [4] });
  });
});

describe('areDraftsEqual', () => {
  it('ignores the order of custom days', () => {
    const draft = buildDraft({ repeat: 'custom', days: [1, 4] });

    expect(areDraftsEqual(draft, { ...draft, days: [4, 1] })).toBe(true);
  });

  it('ignores spaces around the label', () => {
    expect(areDraftsEqual(buildDraft({ label: 'Gym' }), buildDraft({ label: 'Gym ' }))).toBe(true);
  });

  it('detects a changed field', () => {
    expect(areDraftsEqual(buildDraft(), buildDraft({ minute: 1 }))).toBe(false);
  });
});
