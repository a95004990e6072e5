import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/Sheet';
import type { PlanEntry } from '@/domain/planView';
import { useUpdatePlanItem } from '@/hooks/useRecordChanges';

export function SkipSheet({ entry: { item, activity }, onClose }: { entry: PlanEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const update = useUpdatePlanItem();
  const skip = () =>
    update.mutate({ childId: item.childId, planItemId: item.id, status: 'skipped' }, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('plan.skip.title', { title: activity.title })}
      message={t('plan.skip.message')}
      confirmLabel={t('plan.skip.confirm')}
      busy={update.isPending}
      onConfirm={skip}
      onClose={onClose}
    />
  );
}
