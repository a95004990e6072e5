import { afterRound, afterSlip, NEW_RUN, scoreOf } from '@/domain/activityRun';
import { judge } from '@/domain/judge';
import { answerOf, keyPicks, noPicks, tapOption } from '@/domain/picks';
import { arrangeOptions } from '@/domain/shuffle';
import { pointsAlong } from '@/domain/tracing/judgeStroke';
import { afterLift, isRightAtFirstTry, NEW_TRACING, strokesOf } from '@/domain/tracing/tracing';

import { activities } from '.';

function isSolved(round, seed, { carelessly }) {
  if (round.kind === 'trace') {
    const strokes = strokesOf(round.letters);
    expect(new Set(strokes.map(({ letter }) => letter)).size).toBe(round.letters.length);
    let tracing = NEW_TRACING;
    while (tracing.stroke < strokes.length) {
      const { path } = strokes[tracing.stroke];
      tracing = afterLift(tracing, pointsAlong(carelessly ? 'M5 5L95 135L95 5' : path), path);
    }
    return isRightAtFirstTry(tracing);
  }
  const options = arrangeOptions(round, seed);
  const right = keyPicks(round, options);
  const spare = options.findIndex(({ value }) => !round.key.includes(value));
  const wrong = spare === -1 ? right.toReversed() : right.with(0, spare);
  const picks = (carelessly ? wrong : right).reduce(
    (before, option) => tapOption(round, before, option),
    noPicks(round),
  );
  return judge(round, answerOf(round, options, picks));
}

function play({ id, content }, missedRounds) {
  const end = content.rounds.reduce(
    (run, round, index) =>
      afterRound(
        isSolved(round, `${id}:${index}`, { carelessly: index < missedRounds }) ? run : afterSlip(run),
      ),
    NEW_RUN,
  );
  return scoreOf(end);
}

test.each(activities.map((activity) => [activity.id, activity] as const))(
  '%s scores 100 when answered right and 0 when answered wrong',
  (_id, activity) => expect([play(activity, 0), play(activity, Infinity)]).toEqual([100, 0]),
);
