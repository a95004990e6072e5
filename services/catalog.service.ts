import AsyncStorage from '@react-native-async-storage/async-storage';
import { SCHOOL_YEARS, type SchoolYear } from '@shared/vocabulary';
import { createStore } from 'zustand/vanilla';

import type { ChildRecord } from '@/types/records.types';

import { cachedList } from './catalog/cachedList';
import { fetchActivities, fetchQuizItems } from './catalog/fetchRows';
import { getSupabase } from './supabase.service';
import type { Supabase } from './supabase/clients';

/** Goes up whenever a list has changed. */
export const catalogRevision = createStore(() => 0);

let isChildPlaying = false;

/** The catalog holds nothing personal, so the adults who share a device share its copy. */
function list<Entry extends { id: string }>(name: string, download: (client: Supabase) => Promise<Entry[]>) {
  return cachedList({
    storage: AsyncStorage,
    key: `lj:catalog:${name}`,
    download: async () => download(await getSupabase()),
    isInUse: () => isChildPlaying,
    onChange: () => catalogRevision.setState((revision) => revision + 1),
  });
}

const itemsOf = (year: SchoolYear) => list(`items:${year}`, (client) => fetchQuizItems(client, year));

const quizItems = { pre: itemsOf('pre'), y1: itemsOf('y1'), y2: itemsOf('y2'), y3: itemsOf('y3') };
const activities = list('activities', fetchActivities);

export const readQuizItems = (year: SchoolYear) => quizItems[year].read();
export const readActivities = activities.read;

/** Newly published content must not change a quiz or an activity under a child's hands. */
export function holdCatalog(isHeld: boolean): void {
  isChildPlaying = isHeld;
}

/** Fetches what these histories name and the device lacks, so their reports and plans open offline. */
export async function cacheCatalogFor(histories: ChildRecord[]): Promise<void> {
  const assessments = histories.flatMap((history) => history.assessments);
  await Promise.allSettled([
    activities.include(histories.flatMap(({ planItems }) => planItems.map(({ activityId }) => activityId))),
    ...SCHOOL_YEARS.map((year) =>
      quizItems[year].include(assessments.flatMap((one) => (one.schoolYear === year ? one.itemIds : []))),
    ),
  ]);
}
