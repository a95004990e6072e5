import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { tryPin } from '@/core/pin';
import { formatWait } from '@/domain/pinWait';
import { usePinWait } from '@/hooks/usePinWait';

import { PinPad } from './PinPad';
import { ResetPin } from './ResetPin';

interface Props {
  /** Without one, only the account's password opens. */
  pinHash: string | null;
  title: string;
  hint?: string;
  onUnlock: () => void;
  /** The adult forgot the PIN and has set a new one. */
  onReset: () => void;
}

export function CheckPin({ pinHash, onUnlock, onReset, ...wording }: Props) {
  const { t } = useTranslation();
  const waitMs = usePinWait();
  const [wasWrong, setWrong] = useState(false);
  const [isForgotten, setForgotten] = useState(false);

  if (!pinHash) return <ResetPin onSaved={onReset} />;
  if (isForgotten) return <ResetPin onSaved={onReset} onCancel={() => setForgotten(false)} />;

  const wrong = wasWrong ? t('pin.wrong') : undefined;
  return (
    <PinPad
      {...wording}
      error={waitMs > 0 ? t('pin.wait', { time: formatWait(waitMs) }) : wrong}
      disabled={waitMs > 0}
      onTyped={async (pin) => ((await tryPin(pin, pinHash)) ? onUnlock() : setWrong(true))}
    >
      <Button look="link" label={t('pin.forgot')} onPress={() => setForgotten(true)} />
    </PinPad>
  );
}
