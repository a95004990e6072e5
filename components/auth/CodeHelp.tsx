import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/common/Button';
import { sendCode } from '@/core/account';
import { useAccountForm } from '@/hooks/useAccountForm';
import type { CodePurpose } from '@/types/auth.types';

import { Submit } from './Submit';

export interface CodeStepProps {
  email: string;
  onWrongEmail: () => void;
}

/** The ways out when a code does not arrive. */
export function CodeHelp({ purpose, email, onWrongEmail }: CodeStepProps & { purpose: CodePurpose }) {
  const { t } = useTranslation();
  const resend = useAccountForm({
    defaultValues: {},
    send: async () => {
      await sendCode(purpose, email);
      Toast.show({ type: 'success', text1: t('auth.code.resent') });
    },
  });
  return (
    <>
      <Submit form={resend} look="plain" label={t('auth.code.resend')} />
      <Button look="link" label={t('auth.code.otherEmail')} onPress={onWrongEmail} />
    </>
  );
}
