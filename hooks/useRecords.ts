import { useQuery } from '@tanstack/react-query';

import { records } from '@/services/records.service';

import { RECORDS } from './queryClient';

export function useAccount() {
  return useQuery({ queryKey: [RECORDS, 'account'], queryFn: () => records().reads.account() });
}

/** Children and classes, in no particular order. */
export function useRoster() {
  return useQuery({ queryKey: [RECORDS, 'roster'], queryFn: () => records().reads.roster() });
}

/** Null once the child is deleted. */
export function useChildRecord(childId: string) {
  return useQuery({ queryKey: [RECORDS, 'child', childId], queryFn: () => records().reads.child(childId) });
}
