import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { size, space } from '@/utils/tokens';

import { IconButton } from './Button';
import { Fill, Row } from './Row';
import { Words } from './Words';

interface Props {
  title?: string;
  /** A tab has no back button, and its bar already clears the bottom inset. */
  tab?: boolean;
  leading?: ReactNode;
  action?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for a page that brings its own list, which takes `pageColumn` as its content style. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

/** The frame of every adult screen. */
export function Page({
  title,
  tab,
  leading,
  action,
  footer,
  scroll = true,
  scrollRef,
  testID,
  children,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useContext(NavigationContext);
  return (
    <SafeAreaView
      testID={testID}
      edges={tab ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      {/* Android draws edge to edge, so its window does not shrink for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Row gap={12} style={[pageColumn, styles.header]}>
            {!tab && navigation && (
              <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
            )}
            {leading}
            <Fill>
              <Words variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Words>
            </Fill>
            {action}
          </Row>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageColumn, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[pageColumn, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.page },
  header: { minHeight: 72, paddingVertical: space.s },
  content: { flexGrow: 1, gap: space.m, paddingTop: space.xs, paddingBottom: space.l },
  footer: { gap: space.s, paddingTop: space.s, paddingBottom: space.m },
});

export const pageColumn = styles.column;
