import { useMutation } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { records } from '@/services/records.service';
import { RecordsError } from '@/services/records/errors';
import type { Engine } from '@/services/sync/engine';
import { t } from '@/utils/i18n';

import { recordsReread } from './queryClient';

/** Resolves once the change is on the device and in the queries on screen. It shows a failure itself. */
function useChange<Input, Result>(pick: (changes: Engine['changes']) => (input: Input) => Promise<Result>) {
  return useMutation({
    mutationFn: (input: Input) => pick(records().changes)(input),
    onSuccess: recordsReread,
    onError(error) {
      const reason = error instanceof RecordsError ? error.reason : 'unreadable';
      Toast.show({ type: 'error', text1: t('sync.notSaved'), text2: t(`sync.reasons.${reason}`) });
    },
  });
}

export const useUpdateAccount = () => useChange((changes) => changes.updateAccount);
export const useSaveChild = () => useChange((changes) => changes.saveChild);
export const useDeleteChild = () => useChange((changes) => changes.deleteChild);
export const useSaveClass = () => useChange((changes) => changes.saveClass);
export const useDeleteClass = () => useChange((changes) => changes.deleteClass);
export const useStartAssessment = () => useChange((changes) => changes.startAssessment);
export const useRecordAnswer = () => useChange((changes) => changes.recordAnswer);
export const useCompleteAssessment = () => useChange((changes) => changes.completeAssessment);
export const useUpdatePlanItem = () => useChange((changes) => changes.updatePlanItem);
export const useRequestPlan = () => useChange((changes) => changes.requestPlan);
