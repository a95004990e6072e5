import { execFileSync } from 'node:child_process';

import { isAssessmentExpired, isReassessmentDue, shouldWarnOfExpiry } from './dayLimits';

const DAY = 24 * 60 * 60 * 1000;
const START = '2027-03-05T02:30:00.000Z';
const after = (days, ms = 0) => new Date(Date.parse(START) + days * DAY + ms);

describe.each([START, '2027-03-05T02:30:00.000412+00:00', '2027-03-04T23:30:00-03:00'])(
  'from %s',
  (start) => {
    test.each([
      ['the warning starts', shouldWarnOfExpiry, 10],
      ['an assessment expires', isAssessmentExpired, 14],
      ['a reassessment is due', isReassessmentDue, 60],
    ])('%s on its day, and not a millisecond before', (_, isReached, days) => {
      expect(isReached(start, after(days, -1))).toBe(false);
      expect(isReached(start, after(days))).toBe(true);
    });

    test('the warning ends with the assessment', () => {
      expect(shouldWarnOfExpiry(start, after(14, -1))).toBe(true);
      expect(shouldWarnOfExpiry(start, after(14))).toBe(false);
    });
  },
);

// Jest cannot change its own time zone. New York moves its clocks nine days after START.
test('the limits are the same moments in every time zone, across a change of clocks too', () => {
  const zones = {
    'America/Sao_Paulo': 180,
    'America/Rio_Branco': 300,
    'America/New_York': 300,
    'Pacific/Kiritimati': -840,
  };
  const script = `
    const { assessmentDeadline, activityReturnDate, reassessmentDate } = require(process.argv[1]);
    console.log(JSON.stringify(process.argv.slice(2).map((zone) => {
      process.env.TZ = zone;
      const limits = [assessmentDeadline, activityReturnDate, reassessmentDate].map((limit) => limit('${START}'));
      return [new Date('${START}').getTimezoneOffset(), ...limits];
    })));`;
  const printed = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script, require.resolve('./dayLimits'), ...Object.keys(zones)],
    { encoding: 'utf8' },
  );
  const limits = [14, 30, 60].map((days) => after(days).toISOString());
  expect(JSON.parse(printed)).toEqual(Object.values(zones).map((offset) => [offset, ...limits]));
});
