import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StageBody } from '@/components/quiz/ChildStage';
import { ListenButton } from '@/components/quiz/ListenButton';
import { usePrompt } from '@/hooks/usePrompt';
import { MediaContext } from '@/hooks/useSpeaker';
import type { Speech } from '@/types/question.types';
import { size, space } from '@/utils/tokens';

interface Props {
  lines: Speech[];
  actions: ReactNode;
  /** Stays in view. */
  footer?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** A page of child mode that speaks to the adult. It scrolls, since the adult's text follows the system's size. */
export function AdultPanel({ lines, actions, footer, testID, children }: Props) {
  const { speaking, replay } = usePrompt(lines);
  const isSpoken = useContext(MediaContext).voice.kind !== 'adult';
  const buttons = (
    <>
      {isSpoken && <ListenButton lines={lines} isSpeaking={speaking !== null} onPress={replay} />}
      {actions}
    </>
  );
  return (
    <StageBody testID={testID} actions={buttons}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </StageBody>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  footer: { paddingTop: space.s },
});
