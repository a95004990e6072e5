import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { NewPasswordField, PasswordField } from '@/components/auth/Fields';
import { Submit } from '@/components/auth/Submit';
import { changePassword } from '@/core/account';
import { useAccountForm } from '@/hooks/useAccountForm';

export function PasswordForm() {
  const { t } = useTranslation();
  const form = useAccountForm<{ currentPassword: string; newPassword: string }>({
    defaultValues: { currentPassword: '', newPassword: '' },
    send: async ({ currentPassword, newPassword }) => {
      await changePassword(currentPassword, newPassword);
      form.reset();
      Toast.show({ type: 'success', text1: t('account.profile.passwordSaved') });
    },
    blame: { wrongPassword: 'currentPassword', weakPassword: 'newPassword', samePassword: 'newPassword' },
  });
  return (
    <>
      <PasswordField
        form={form}
        name="currentPassword"
        next="newPassword"
        label={t('account.profile.currentPassword')}
      />
      <NewPasswordField form={form} name="newPassword" />
      <Submit form={form} label={t('account.profile.savePassword')} />
    </>
  );
}
