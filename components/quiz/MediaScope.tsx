import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/common/States';
import { useOpenMedia } from '@/hooks/useOpenMedia';
import { MediaContext } from '@/hooks/useSpeaker';

import { NeedsAdult } from './NeedsAdult';

/** Opens the pictures and clips that `content` names, for all that is drawn or said below it. */
export function MediaScope({ content, children }: { content: unknown; children: ReactNode }) {
  const { t } = useTranslation();
  const { media, isError, retry } = useOpenMedia(content);
  if (media) return <MediaContext value={media}>{children}</MediaContext>;
  return isError ? <NeedsAdult note={t('diagnostic.missing')} onRetry={retry} /> : <Waiting />;
}
