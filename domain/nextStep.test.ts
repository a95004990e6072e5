import { subDays } from 'date-fns';

import { childToAttend, nextStepFor } from './nextStep';

const now = new Date('2027-06-01T12:00:00Z');
const ago = (days) => subDays(now, days).toISOString();
const child = ({ id = 'a', opened = null, assessed = null, practised = null }): any => ({
  id,
  openAssessment: opened && { startedAt: ago(opened) },
  lastAssessment: assessed && { completedAt: ago(assessed) },
  lastActivityAt: practised && ago(practised),
});

test.each([
  [{}, 'firstDiagnostic'],
  [{ opened: 13 }, 'resume'],
  [{ opened: 14 }, 'firstDiagnostic'],
  [{ assessed: 59 }, 'practice'],
  [{ assessed: 60 }, 'reassess'],
  [{ assessed: 70, opened: 1 }, 'resume'],
])('%j leads to %s', (history, step) => {
  expect(nextStepFor(child(history), now)).toBe(step);
});

test('a paused diagnostic comes first, then whoever has waited longest for an activity', () => {
  const practising = [
    child({ id: 'recent', assessed: 9, practised: 1 }),
    child({ id: 'waiting', assessed: 9, practised: 5 }),
  ];
  expect(childToAttend(practising, now).id).toBe('waiting');
  expect(
    childToAttend([...practising, child({ id: 'new' }), child({ id: 'paused', opened: 1 })], now).id,
  ).toBe('paused');
  expect(childToAttend([], now)).toBeUndefined();
});
