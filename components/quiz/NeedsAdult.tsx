import { useTranslation } from 'react-i18next';

import { useAskPin } from '@/hooks/useLock';
import { cue } from '@/hooks/useSpeaker';

import { ChildStage } from './ChildStage';
import { Interlude } from './Interlude';

/** Child mode cannot go on. The child is told to call an adult, and the adult is told why. */
export function NeedsAdult({ note, onRetry }: { note: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  const askPin = useAskPin();
  const leave = () => askPin({ leaveTo: 'overview' });
  return (
    <ChildStage onPause={leave}>
      <Interlude
        pose="rest"
        title={t('diagnostic.callAdult')}
        note={note}
        lines={[cue('needAdult')]}
        action={
          onRetry
            ? { label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }
            : { label: t('diagnostic.adultHere'), icon: 'lock', onPress: leave }
        }
      />
    </ChildStage>
  );
}
