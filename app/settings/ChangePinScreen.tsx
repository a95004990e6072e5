import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Page } from '@/components/common/Page';
import { Loaded } from '@/components/common/States';
import { CheckPin } from '@/components/pin/CheckPin';
import { NewPin } from '@/components/pin/NewPin';
import { useAccount } from '@/hooks/useRecords';
import type { RouteProps } from '@/types/navigation.types';

export function ChangePinScreen({ navigation }: RouteProps<'ChangePin'>) {
  const { t } = useTranslation();
  const [isUnlocked, setUnlocked] = useState(false);

  function finish() {
    Toast.show({ type: 'success', text1: t('pin.saved') });
    navigation.goBack();
  }

  return (
    <Page title={t('pin.title')}>
      <Loaded query={useAccount()}>
        {({ pinHash }) =>
          pinHash && !isUnlocked ? (
            <CheckPin
              pinHash={pinHash}
              title={t('pin.current')}
              onUnlock={() => setUnlocked(true)}
              onReset={finish}
            />
          ) : (
            <NewPin onSaved={finish} />
          )
        }
      </Loaded>
    </Page>
  );
}
