import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { forgetPinTries, hashPin } from '@/core/pin';
import { useUpdateAccount } from '@/hooks/useRecordChanges';
import { whenSaved } from '@/utils/whenSaved';

import { PinPad } from './PinPad';

/** Takes a new PIN twice, and saves it. */
export function NewPin({ onSaved }: { onSaved?: () => void }) {
  const { t } = useTranslation();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const [first, setFirst] = useState<string | null>(null);
  const [isMismatch, setMismatch] = useState(false);

  async function take(pin: string) {
    setMismatch(first !== null && pin !== first);
    if (pin !== first) return setFirst(first === null ? pin : null);
    await whenSaved(updateAccount({ pinHash: await hashPin(pin) }), () => {
      void forgetPinTries();
      onSaved?.();
    });
  }

  return (
    <PinPad
      title={t(first ? 'pin.repeat' : 'pin.create')}
      hint={t(first ? 'pin.repeatHint' : 'pin.createHint')}
      error={isMismatch ? t('pin.mismatch') : undefined}
      onTyped={take}
    />
  );
}
