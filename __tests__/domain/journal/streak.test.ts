import {
  computeStreak,
  getRunningStreakDays,
} from '../../../domain/journal/streak';

describe('computeStreak', () => {
  it('is 0 without brews', () => {
    expect(computeStreak([])).toEqual({
      streakDays: 0,
      longestStreakDays: 0,
      lastBrewDate: null,
    });
  });

  it.each([
    ['consecutive dates', ['2026-05-01', '2026-05-02', '2026-05-03'], 3],
    ['dates in any order', ['2026-05-03', '2026-05-01', '2026-05-02'], 3],
    [
      'a second brew on one date',
      ['2026-05-01', '2026-05-02', '2026-05-02'],
      2,
    ],
    ['a gap', ['2026-05-01', '2026-05-02', '2026-05-04'], 1],
    [
      'a backdated brew that fills a gap',
      ['2026-05-01', '2026-05-03', '2026-05-02'],
      3,
    ],
    [
      'the start of daylight saving time',
      ['2026-03-28', '2026-03-29', '2026-03-30'],
      3,
    ],
    [
      'the end of daylight saving time',
      ['2026-10-24', '2026-10-25', '2026-10-26'],
      3,
    ],
    ['a new year', ['2026-12-31', '2027-01-01'], 2],
    ['a skipped leap day', ['2028-02-28', '2028-03-01'], 1],
  ])('counts %s', (_case, localDates, expectedDays) => {
    expect(computeStreak(localDates).streakDays).toBe(expectedDays);
  });

  it('keeps the longest streak after a gap', () => {
    expect(computeStreak(['2026-05-01', '2026-05-02', '2026-05-09'])).toEqual({
      streakDays: 1,
      longestStreakDays: 2,
      lastBrewDate: '2026-05-09',
    });
  });
});

describe('getRunningStreakDays', () => {
  const streak = { streakDays: 3, lastBrewDate: '2026-05-03' };

  it.each([
    ['on the day of the last brew', '2026-05-03', 3],
    ['on the next day', '2026-05-04', 3],
    ['after a day without a brew', '2026-05-05', 0],
    ['after travel back across the date line', '2026-05-02', 3],
  ])('is right %s', (_case, today, expectedDays) => {
    expect(getRunningStreakDays(streak, today)).toBe(expectedDays);
  });
});
