import { useTranslation } from 'react-i18next';

import { Page } from '@/components/common/Page';
import { Words } from '@/components/common/Words';
import { SoundCheck } from '@/components/voice/SoundCheck';

export function VoiceScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('voice.title')}>
      <Words tone="quiet">{t('voice.intro')}</Words>
      <SoundCheck />
    </Page>
  );
}
