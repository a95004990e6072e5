import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './Sheet';

/** Asks before going back from a form with unsaved changes. A form that saved leaves by `popTo`. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setHeld(action);
  });
  if (!held) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
