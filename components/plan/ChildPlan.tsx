import { nextItem } from '@shared/rules/nextItem';
import type { AreaKey } from '@shared/vocabulary';
import { useEffect, useState } from 'react';

import { Waiting } from '@/components/common/States';
import type { PlanStep } from '@/domain/planView';
import { usePlanView } from '@/hooks/usePlanView';
import type { ChildRecord } from '@/types/records.types';

import { LevelRise } from './LevelRise';
import { NextActivity } from './NextActivity';
import { PlanList } from './PlanList';
import { AwaitingPlan, ReassessNotice, UpdateNotice } from './PlanStates';
import { SkipSheet } from './SkipSheet';

interface Props {
  record: ChildRecord;
  /** The area that a link from the report asks for. */
  focus?: AreaKey;
  /** Called when the celebration appears, at the top of the page. */
  onRise: () => void;
}

/** The plan of a child who has completed a diagnostic. */
export function ChildPlan({ record, focus, onRise }: Props) {
  const { view, ...update } = usePlanView(record);
  const [skipping, setSkipping] = useState<PlanStep | null>(null);

  const roseAt = view?.justRisen?.rises.at(-1)?.at;
  useEffect(() => {
    if (roseAt) onRise();
  }, [roseAt, onRise]);

  if (!view && update.state === 'idle') return <Waiting />;
  if (!view || (record.planItems.length === 0 && view.isOutdated)) return <AwaitingPlan {...update} />;

  const inFocus = view.steps.map(({ item }) => item).filter(({ areaKey }) => !focus || areaKey === focus);
  const suggested = nextItem(inFocus, record);
  const next = view.steps.find(({ item }) => item === suggested);
  return (
    <>
      {view.justRisen && <LevelRise name={record.child.nickname} standing={view.justRisen} />}
      <UpdateNotice {...update} />
      {view.reassess && <ReassessNotice childId={record.child.id} why={view.reassess} />}
      {next && <NextActivity step={next} onSkip={setSkipping} />}
      <PlanList
        key={focus}
        view={view}
        focus={focus}
        isUpdating={update.state === 'working'}
        onSkip={setSkipping}
      />
      {skipping && <SkipSheet entry={skipping} onClose={() => setSkipping(null)} />}
    </>
  );
}
