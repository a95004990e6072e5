import { QueryClient, useQuery } from '@tanstack/react-query';

import { restoreChildMode } from '@/core/childMode';
import { restoreSession, settingsProblem } from '@/core/session';
import { loadAdultFonts, loadChildFonts } from '@/services/fonts.service';

import { prefetchHome } from './useRecords';

// Apart from the app's client, which is emptied whenever the account changes.
const steps = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
});

function useStep(queryKey: unknown[], step: () => unknown) {
  return useQuery(
    {
      queryKey,
      queryFn: async () => {
        await step();
        return true;
      },
    },
    steps,
  );
}

export function useStartup() {
  return useStep(['startup'], () => Promise.all([loadAdultFonts(), settingsProblem() ?? restoreSession()]));
}

export function useRestoredAccount(accountId: string | null) {
  return useStep(
    ['account', accountId],
    () => accountId && Promise.all([restoreChildMode(accountId), prefetchHome()]),
  );
}

export function useChildFonts() {
  return useStep(['childFonts'], loadChildFonts);
}
