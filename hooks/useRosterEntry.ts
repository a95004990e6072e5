import type { Roster } from '@/types/records.types';

import { useRoster } from './useRecords';

/** The roster, with the child or class that `id` names. The data is null when it names none. */
export function useRosterEntry<List extends keyof Roster>(list: List, id: string | undefined) {
  const { data: roster, isError, refetch } = useRoster();
  const entry: Roster[List][number] | undefined = roster?.[list].find((each) => each.id === id);
  return { data: roster && (id && !entry ? null : { roster, entry }), isError, refetch };
}
