import { useTranslation } from 'react-i18next';

import type { Download } from '@/hooks/useDownload';

import { ProgressBar } from './Bars';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Words } from './Words';

interface Props {
  download: Download<unknown>;
  /** These two name what was being downloaded. */
  offline: string;
  unavailable: string;
}

/** A download's progress, its failure with a retry, or the word that all is on the device. */
export function DownloadState({ download: { data, fraction, failure, retry }, ...wording }: Props) {
  const { t } = useTranslation();
  if (data) return <Notice icon="check-circle" message={t('common.download.ready')} />;
  if (failure) {
    return (
      <Notice
        kind="error"
        icon={failure === 'offline' ? 'wifi-off' : undefined}
        message={failure === 'diskFull' ? t('common.download.diskFull') : wording[failure]}
      >
        <Button look="plain" icon="refresh-cw" label={t('common.retry')} onPress={retry} />
      </Notice>
    );
  }
  const progress = t('common.download.progress', { percent: Math.floor(fraction * 100) });
  return (
    <Card>
      <Words variant="caption">{progress}</Words>
      <ProgressBar fraction={fraction} label={progress} />
    </Card>
  );
}
