import { DEFAULT_GOAL } from '@/constants/defaults';
import { assessRisk } from '@/estimates';
import { goalState, weekProgress } from '@/estimates/goal';
import { daysFrom } from '@/utils/calendar';

import { at, beer, drinks, profile, stamp } from '../support/builders';

const NOW = at('20:00');
const LONG_AGO = { disclaimerAcceptedAt: stamp('2026-01-01T12:00') };
const SATURDAYS = ['2026-12-12', '2026-12-19', '2026-12-26', '2027-01-02'];
const eachSaturday = (standard) => SATURDAYS.map((day) => drinks(standard, `${day}T12:00`));

describe('history', () => {
  test.each([
    ['2027-01-06', 'insufficient', 6],
    ['2027-01-01', 'insufficient', 1],
    ['2026-12-31', 'low', 0],
  ])('from a disclaimer accepted on %s is %s, with %i days to go', (day, level, daysUntilLevel) => {
    const who = profile({ disclaimerAcceptedAt: stamp(`${day}T23:00`) });
    expect(assessRisk([], who, at('23:30'))).toMatchObject({ level, daysUntilLevel });
  });

  test('starts earlier with an entry that is filled in, but not one over 28 days old', () => {
    expect(assessRisk([beer('2026-12-10T20:00')], profile(), NOW).weeksCovered).toBe(4);
    expect(assessRisk([beer('2026-12-09T20:00')], profile(), NOW).level).toBe('insufficient');
  });
});

describe('the average', () => {
  test('twenty drinks in the only week average 20', () => {
    const risk = assessRisk([drinks(20, '2026-12-31T20:00')], profile(), NOW);
    expect(risk.weeklyAverage).toBeCloseTo(20);
    expect(risk).toMatchObject({ weeksCovered: 1, level: 'elevated' });
  });

  test.each(daysFrom('2027-01-02', 7))('thirteen each Saturday average 13 on %s', (day) => {
    for (const history of [LONG_AGO, { disclaimerAcceptedAt: stamp(`${day}T19:00`) }]) {
      const risk = assessRisk(
        eachSaturday(13),
        profile({ sex: 'female', ...history }),
        at(`${day}T20:00`),
      );
      expect(risk.weeklyAverage).toBeCloseTo(13);
      expect(risk.level).toBe('high');
    }
  });

  test('is never less than a quarter of the last 28 days', () => {
    expect(assessRisk([drinks(40, '2026-12-28T20:00')], profile(), NOW).weeklyAverage).toBeCloseTo(
      10,
    );
  });
});

test.each([
  ['female', null, 6.94, 'low'],
  ['female', null, 6.96, 'elevated'],
  ['female', null, 11.5, 'elevated'],
  ['female', null, 12, 'high'],
  ['male', null, 13.9, 'low'],
  ['male', null, 14, 'elevated'],
  ['male', null, 23.5, 'elevated'],
  ['unspecified', null, 24, 'high'],
  ['male', 64, 7, 'low'],
  ['male', 65, 7, 'elevated'],
  ['unspecified', 70, 23, 'elevated'],
  ['female', 70, 12, 'high'],
])('%s, age %s, at %s a week is %s', (sex, ageYears, weekly, level) => {
  expect(assessRisk(eachSaturday(weekly), profile({ sex, ageYears, ...LONG_AGO }), NOW).level).toBe(
    level,
  );
});

describe('the binge flag', () => {
  const isBinge = (entries, fields) => assessRisk(entries, profile(fields), NOW).binge;

  test('judges the figure as shown: 4.997 drinks are 5.0', () => {
    expect(isBinge([beer('19:00', { volumeMl: 40, abvPercent: 38, quantity: 5 })])).toBe(true);
    expect(isBinge([drinks(4.94, '19:00')])).toBe(false);
  });

  test('judges grams as shown when grams are shown', () => {
    expect(isBinge([drinks(4.96, '19:00')], { displayUnit: 'grams' })).toBe(false);
    expect(isBinge([drinks(5, '19:00')], { displayUnit: 'grams' })).toBe(true);
  });

  test('starts at four for women', () => {
    expect(isBinge([drinks(4, '19:00')], { sex: 'female' })).toBe(true);
    expect(isBinge([drinks(4, '19:00')])).toBe(false);
  });

  test('is set by one session across midnight, or by one day of two sessions', () => {
    expect(
      isBinge([
        beer('2027-01-04T23:00', { quantity: 3 }),
        beer('2027-01-05T00:30', { quantity: 2 }),
      ]),
    ).toBe(true);
    expect(isBinge([drinks(2, '08:00'), drinks(3, '19:00')])).toBe(true);
    expect(isBinge([drinks(3, '2027-01-05T12:00'), drinks(3, '12:00')])).toBe(false);
  });

  test('covers 28 days, even with too little history for a level', () => {
    expect(isBinge([drinks(6, '2026-12-10T20:00')])).toBe(true);
    expect(isBinge([drinks(6, '2026-12-09T20:00')])).toBe(false);
    expect(assessRisk([drinks(6, '19:00')], profile(), NOW)).toMatchObject({
      level: 'insufficient',
      binge: true,
    });
  });
});

describe('the goal', () => {
  test.each([
    [5, null, 'none'],
    [7.94, 10, 'under'],
    [7.96, 10, 'near'],
    [10.04, 10, 'near'],
    [10.06, 10, 'over'],
    [5.6, 7, 'near'],
  ])('%s drinks of %s is %s', (standard, max, state) => {
    expect(goalState(standard * 12, max, 'standard')).toBe(state);
  });

  test('alcohol-free days are finished days with no entry, since history began', () => {
    const freeDays = (fields) =>
      weekProgress([beer('2027-01-06T20:00')], profile(fields), DEFAULT_GOAL, '2027-01-09')
        .freeDays;
    expect(freeDays(LONG_AGO)).toBe(4);
    expect(freeDays()).toBe(2);
  });

  test('starts again on Monday', () => {
    const stateOn = (day) =>
      weekProgress(
        [drinks(11, '20:00')],
        profile(),
        { ...DEFAULT_GOAL, weeklyMaxStandard: 10 },
        day,
      ).state;
    expect(['2027-01-10', '2027-01-11'].map(stateOn)).toEqual(['over', 'under']);
  });
});
