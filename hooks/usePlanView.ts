import { completedAssessments } from '@shared/rules/history';
import { useEffect, useMemo, useRef } from 'react';

import { viewPlan } from '@/domain/planView';
import type { ChildRecord } from '@/types/records.types';

import { useActivities, useQuizItems } from './useCatalog';
import { usePlanRequest } from './useSync';

/** A child's plan, which is undefined until the catalog is on the device, and how its update is going. */
export function usePlanView(record: ChildRecord) {
  const { child, assessments } = record;
  const { data: catalog, isError, refetch } = useActivities();
  const { data: quizItems } = useQuizItems((completedAssessments(assessments).at(-1) ?? child).schoolYear);
  const { state, retry } = usePlanRequest(child.id);
  const view = useMemo(
    () => catalog && viewPlan(record, catalog, quizItems ?? [], new Date()),
    [record, catalog, quizItems],
  );

  // The queue asks for a plan after each change, but time and new content outdate one too.
  // Once is enough: with a wrong clock, the device would go on disagreeing with the server.
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!view?.isOutdated || state !== 'idle' || hasAsked.current) return;
    hasAsked.current = true;
    retry();
  }, [view, state, retry]);

  useEffect(() => {
    if (view?.lacksActivities) void refetch();
  }, [view?.lacksActivities, refetch]);

  const isCatalogMissing = isError && (!view || view.lacksActivities);
  return {
    view,
    state: isCatalogMissing && state !== 'offline' ? ('failed' as const) : state,
    retry() {
      if (isCatalogMissing) void refetch();
      retry();
    },
  };
}
