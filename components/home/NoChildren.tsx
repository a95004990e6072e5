import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { MascotMessage, Waiting } from '@/components/common/States';
import { useSyncStatus } from '@/hooks/useSync';

/** Until this device has heard from the server, an empty list may only mean that it has not arrived. */
export function NoChildren() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncStatus();
  if (sync.firstPullDone) {
    return (
      <MascotMessage title={t('home.empty')} message={t('home.emptyHint')}>
        <Button icon="plus" label={t('home.addChild')} onPress={() => navigation.navigate('ChildForm')} />
      </MascotMessage>
    );
  }
  if (!sync.hasFailed) return <Waiting />;
  return (
    <MascotMessage pose="rest" title={t('home.notLoaded')} message={t('home.notLoadedHint')}>
      <Button icon="refresh-cw" label={t('common.retry')} onPress={sync.syncNow} />
      <Button
        look="plain"
        icon="plus"
        label={t('home.addChild')}
        onPress={() => navigation.navigate('ChildForm')}
      />
    </MascotMessage>
  );
}
