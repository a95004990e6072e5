import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/common/States';
import { ChildStage } from '@/components/quiz/ChildStage';
import { Interlude } from '@/components/quiz/Interlude';
import { NeedsAdult } from '@/components/quiz/NeedsAdult';
import { type ActivityRun, scoreOf } from '@/domain/activityRun';
import { useUpdatePlanItem } from '@/hooks/useRecordChanges';
import { cue } from '@/hooks/useSpeaker';
import type { PlanItem } from '@/types/records.types';

interface Props {
  item: PlanItem;
  run: ActivityRun;
  onAskToLeave: () => void;
}

/** Saves the result, and celebrates only once it is on the device. */
export function ActivityEnd({ item, run, onAskToLeave }: Props) {
  const { t } = useTranslation();
  const { mutate, isError } = useUpdatePlanItem();
  const isSaved = item.status === 'done';

  function save() {
    const { childId, id: planItemId } = item;
    mutate({
      childId,
      planItemId,
      status: 'done',
      mode: 'digital',
      score: scoreOf(run),
      msTaken: run.msTaken,
    });
  }

  const saveOnArrival = useEffectEvent(save);
  useEffect(() => {
    if (!isSaved) saveOnArrival();
  }, [isSaved]);

  if (!isSaved) return isError ? <NeedsAdult note={t('sync.notSaved')} onRetry={save} /> : <Waiting />;
  return (
    <ChildStage onPause={onAskToLeave}>
      <Interlude
        testID="activity-end"
        pose="celebrate"
        title={t('player.finished')}
        note={t('diagnostic.finishedNote')}
        lines={[cue('activityDone')]}
        action={{ label: t('player.toPlan'), icon: 'lock', onPress: onAskToLeave }}
      />
    </ChildStage>
  );
}
