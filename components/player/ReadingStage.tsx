import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildStage, StageBody } from '@/components/quiz/ChildStage';
import { ListenButton } from '@/components/quiz/ListenButton';
import { GoButton } from '@/components/quiz/StageButtons';

import type { ReadingMoves } from './moves';

interface Props extends ReadingMoves {
  listen: ComponentProps<typeof ListenButton>;
  /** A second, small button. */
  aside?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** A song or a text on one page, which leads to its questions. */
export function ReadingStage({ listen, aside, testID, onPause, onDone, children }: Props) {
  const { t } = useTranslation();
  const actions = (
    <>
      <ListenButton {...listen} />
      {aside}
      <GoButton label={t('player.toQuestions')} icon="arrow-right" onPress={onDone} />
    </>
  );
  return (
    <ChildStage onPause={onPause}>
      <StageBody testID={testID} actions={actions}>
        {children}
      </StageBody>
    </ChildStage>
  );
}
