import type { Activity } from '@/types/activity.types';
import type { PlanItem } from '@/types/records.types';

import { useActivities } from './useCatalog';
import { useChildRecord } from './useRecords';

export interface PlannedActivity {
  item: PlanItem;
  activity: Activity;
}

/** A plan item with its activity, as a query. Its data is null once either is gone. */
export function usePlannedActivity(childId: string, planItemId: string) {
  const record = useChildRecord(childId);
  const catalog = useActivities();
  const item = record.data?.planItems.find(({ id }) => id === planItemId);
  const activity = catalog.data?.find(({ id }) => id === item?.activityId);
  const found: PlannedActivity | null = item && activity ? { item, activity } : null;
  return {
    data: record.data === undefined || catalog.data === undefined ? undefined : found,
    isError: record.isError || catalog.isError,
    refetch: () => Promise.all([record.refetch(), catalog.refetch()]),
  };
}
