import { arrangeOptions } from '@/domain/shuffle';
import type { AuthoredActivity, Round } from '@/types/activity.types';
import type { Option } from '@/types/question.types';

/** What a pencil does in place of a tap or a drag. */
type PaperTask = 'circle' | 'tick' | 'fillIn' | 'write' | 'number' | 'trace';

export interface Exercise {
  number: number;
  round: Round;
  task: PaperTask;
  /** In the order printed, which the child's page and the key share. */
  options: Option[];
}

const LONGEST_TO_CIRCLE = 12;
const LONGEST_TO_COPY = 16;

function taskOf(round: Round): PaperTask {
  if (round.kind === 'trace') return 'trace';
  const longest = Math.max(...round.options.map(({ text = '' }) => text.length));
  const canBeCopied = longest <= LONGEST_TO_COPY && !round.options.some(({ picture }) => picture);
  if (round.kind === 'choice' || (!canBeCopied && round.key.length === 1))
    return longest > LONGEST_TO_CIRCLE ? 'tick' : 'circle';
  if (!canBeCopied) return 'number';
  return round.frame ? 'fillIn' : 'write';
}

export function exercisesOf({ id, content }: AuthoredActivity): Exercise[] {
  return content.rounds.map((round, index) => ({
    number: index + 1,
    round,
    task: taskOf(round),
    options: round.kind === 'trace' ? [] : arrangeOptions(round, `${id}:paper:${index}`),
  }));
}

/** Runs of exercises with one instruction, which is printed once above them. */
export function sectionsOf(exercises: Exercise[]): [Exercise, ...Exercise[]][] {
  const sections: [Exercise, ...Exercise[]][] = [];
  for (const exercise of exercises) {
    const open = sections.at(-1);
    if (open?.[0].round.onPaper === exercise.round.onPaper && open[0].task === exercise.task)
      open.push(exercise);
    else sections.push([exercise]);
  }
  return sections;
}
