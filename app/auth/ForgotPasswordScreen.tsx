import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/Fields';
import { ResetPassword } from '@/components/auth/ResetPassword';
import { Submit } from '@/components/auth/Submit';
import { Page } from '@/components/common/Page';
import { Words } from '@/components/common/Words';
import { sendCode } from '@/core/account';
import { cleanEmail } from '@/domain/credentials';
import { useAccountForm } from '@/hooks/useAccountForm';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const [codeSentTo, setCodeSentTo] = useState('');
  const form = useAccountForm<{ email: string }>({
    defaultValues: { email: '' },
    send: async ({ email }) => {
      await sendCode('recovery', email);
      setCodeSentTo(cleanEmail(email));
    },
    blame: { emailInvalid: 'email' },
  });

  if (codeSentTo) return <ResetPassword email={codeSentTo} onWrongEmail={() => setCodeSentTo('')} />;
  return (
    <Page title={t('auth.recovery.title')} footer={<Submit form={form} label={t('auth.recovery.send')} />}>
      <Words tone="quiet">{t('auth.recovery.intro')}</Words>
      <EmailField form={form} name="email" />
    </Page>
  );
}
