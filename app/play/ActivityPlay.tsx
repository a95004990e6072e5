import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/common/States';
import { ActivityPlayer } from '@/components/player/ActivityPlayer';
import { MediaScope } from '@/components/quiz/MediaScope';
import { NeedsAdult } from '@/components/quiz/NeedsAdult';
import { useActivityContent } from '@/hooks/useActivityContent';
import { type PlannedActivity, usePlannedActivity } from '@/hooks/usePlannedActivity';

interface Props {
  childId: string;
  planItemId: string;
  onAskToLeave: () => void;
}

function Downloaded({ item, activity, onAskToLeave }: PlannedActivity & Pick<Props, 'onAskToLeave'>) {
  const { t } = useTranslation();
  const { data: content, failure, retry } = useActivityContent(activity);
  if (failure) return <NeedsAdult note={t('diagnostic.missing')} onRetry={retry} />;
  if (!content) return <Waiting />;
  return (
    <MediaScope content={content}>
      <ActivityPlayer item={item} content={content} onAskToLeave={onAskToLeave} />
    </MediaScope>
  );
}

export function ActivityPlay({ childId, planItemId, onAskToLeave }: Props) {
  const { t } = useTranslation();
  const { data, isError, refetch } = usePlannedActivity(childId, planItemId);
  if (data) return <Downloaded {...data} onAskToLeave={onAskToLeave} />;
  if (data === null) return <NeedsAdult note={t('player.setup.done')} />;
  return isError ? <NeedsAdult note={t('common.loadFailed')} onRetry={() => void refetch()} /> : <Waiting />;
}
