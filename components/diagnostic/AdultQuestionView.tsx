import { useState } from 'react';

import type { AdultItem } from '@/domain/sitting';
import type { SaveAnswer } from '@/hooks/useSaveAnswer';
import { useStopwatch } from '@/hooks/useStopwatch';
import { useSubmitOnce } from '@/hooks/useSubmitOnce';

import { Attempt } from './Attempt';
import { Verdict } from './Verdict';

interface Props {
  item: AdultItem;
  /** All the items that judge this reading or piece of writing. */
  task: AdultItem[];
  save: SaveAnswer;
}

/** The child tries once for the whole task, and then the adult gives each verdict. */
export function AdultQuestionView({ item, task, save }: Props) {
  const place = task.findIndex(({ id }) => id === item.id);
  const [hasTried, setTried] = useState(place > 0);
  const elapsed = useStopwatch();
  const { submit } = useSubmitOnce(async (answer) => {
    // With nothing written there is nothing more to judge. The item on screen is saved last, so no other shows.
    if ('unsure' in answer) await Promise.all(task.slice(place + 1).map((later) => save(later, answer, 0)));
    await save(item, answer, elapsed());
  });

  const { question } = item;
  return hasTried ? (
    <Verdict
      testID={`verdict-${item.id}`}
      question={question}
      onBack={() => setTried(false)}
      onVerdict={(verdict) => submit({ verdict })}
    />
  ) : (
    <Attempt
      testID={`item-${item.id}`}
      question={question}
      onTried={() => setTried(true)}
      onUnsure={() => submit({ unsure: true })}
    />
  );
}
