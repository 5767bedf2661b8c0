import { formatDeletionWarning, formatStreakComment } from '../photoText';

describe('formatDeletionWarning', () => {
  it('does not mention a streak that is unchanged', () => {
    expect(formatDeletionWarning(4, 4)).toBe("This can't be undone.");
  });

  it('says that the streak will end', () => {
    expect(formatDeletionWarning(4, 0)).toContain('your 4-day streak will end.');
  });

  it('says what a shortened streak will be', () => {
    expect(formatDeletionWarning(4, 1)).toContain('your 4-day streak will drop to 1 day.');
  });
});

describe('formatStreakComment', () => {
  it.each([
    [1, 1, 'Come back tomorrow to make it two'],
    [5, 5, 'Your best yet'],
    [1, 9, 'Your best is 9 days'],
  ])('with a streak of %i and a best of %i says "%s"', (streak, bestStreak, expectedComment) => {
    expect(formatStreakComment(streak, bestStreak)).toBe(expectedComment);
  });
});
