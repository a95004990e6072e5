import { useQuery } from '@tanstack/react-query';

import { records } from '@/services/records.service';

import { queryClient, RECORDS } from './queryClient';

const account = { queryKey: [RECORDS, 'account'], queryFn: () => records().reads.account() };
const roster = { queryKey: [RECORDS, 'roster'], queryFn: () => records().reads.roster() };

/** Lets Home be drawn once, whole. */
export const prefetchHome = () =>
  Promise.all([queryClient.prefetchQuery(account), queryClient.prefetchQuery(roster)]);

export function useAccount() {
  return useQuery(account);
}

/** Children and classes, in no particular order. */
export function useRoster() {
  return useQuery(roster);
}

/** Null once the child is deleted. */
export function useChildRecord(childId: string) {
  return useQuery({ queryKey: [RECORDS, 'child', childId], queryFn: () => records().reads.child(childId) });
}
