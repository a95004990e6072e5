import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/common/Sheet';
import { signOut } from '@/core/session';
import { useSyncStatus } from '@/hooks/useSync';

export function SignOut() {
  const { t } = useTranslation();
  const { waiting, syncNow } = useSyncStatus();
  const [step, setStep] = useState<'idle' | 'asking' | 'leaving'>('idle');

  function ask() {
    if (waiting > 0) void syncNow();
    setStep('asking');
  }

  function leave() {
    setStep('leaving');
    signOut().catch(() => Toast.show({ type: 'error', text1: t('account.signOut.failed') }));
  }

  return (
    <>
      <Button look="plain" icon="log-out" label={t('account.signOut.action')} onPress={ask} />
      {step !== 'idle' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={waiting > 0 ? undefined : t('account.signOut.message')}
          confirmLabel={t(waiting > 0 ? 'account.signOut.confirmUnsent' : 'account.signOut.confirm')}
          busy={step === 'leaving'}
          onConfirm={leave}
          onClose={() => setStep('idle')}
        >
          {waiting > 0 && <Notice kind="warning" message={t('account.signOut.unsent')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
