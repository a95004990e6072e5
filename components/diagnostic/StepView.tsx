import { QuestionView } from '@/components/quiz/QuestionView';
import { useChildMode } from '@/core/childMode';
import { itemSeed } from '@/domain/shuffle';
import { isAdultScored, needsPaper } from '@/domain/sitting';
import { placeOf, restKey, sameTask, type Step } from '@/domain/steps';
import { useSaveAnswer } from '@/hooks/useSaveAnswer';
import { cue } from '@/hooks/useSpeaker';
import { useStopwatch } from '@/hooks/useStopwatch';
import type { QuizItem } from '@/types/question.types';
import type { AssessmentRecord } from '@/types/records.types';

import { AdultIntro } from './AdultIntro';
import { AdultQuestionView } from './AdultQuestionView';
import { CallAdult, Greeting, Rest } from './Interludes';
import { ShownExample } from './ShownExample';
import { VerdictReview } from './VerdictReview';

interface Props {
  step: Step;
  items: QuizItem[];
  assessment: AssessmentRecord;
  name: string;
  onAdultArrived: () => void;
}

/** Draws one step of a sitting. Give each step its own `key`. */
export function StepView({ step, items, assessment, name, onAdultArrived }: Props) {
  const pass = useChildMode((mode) => mode.pass);
  const save = useSaveAnswer(assessment);
  const elapsed = useStopwatch();
  const index = assessment.currentIndex;
  const { parts } = placeOf(items, index);
  const seed = itemSeed(assessment.id, step.key);
  const goOn = () => pass([step.key]);

  switch (step.kind) {
    case 'hello':
      // A child who stopped at a rest has had it.
      return (
        <Greeting
          name={name}
          isBack={index > 0}
          parts={parts}
          onGo={() => pass([step.key, restKey(index)])}
        />
      );
    case 'rest':
      return <Rest parts={parts} onGo={goOn} />;
    case 'example':
      return (
        <ShownExample question={step.item.question} seed={seed} showsButtons={index === 0} onDone={goOn} />
      );
    case 'practice':
      return (
        <QuestionView
          allowsUnsure
          testID="practice"
          question={step.item.question}
          seed={seed}
          intro={[cue('yourTurn')]}
          onAnswer={goOn}
        />
      );
    case 'question':
      return (
        <QuestionView
          allowsUnsure
          testID={`item-${step.item.id}`}
          question={step.item.question}
          seed={seed}
          onAnswer={(answer) => save(step.item, answer, elapsed())}
        />
      );
    case 'callAdult':
      return <CallAdult parts={parts} onGo={onAdultArrived} />;
    case 'adultIntro':
      return <AdultIntro needsPaper={needsPaper(assessment.schoolYear)} onGo={goOn} />;
    case 'verdict':
      return <AdultQuestionView item={step.item} task={sameTask(items, step.item)} save={save} />;
    case 'review':
      return <VerdictReview assessment={assessment} items={items.filter(isAdultScored)} save={save} />;
  }
}
