import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { space } from '@/utils/tokens';

import { Button } from './Button';
import { Mascot, type MascotPose } from './Mascot';
import { Words } from './Words';

export function Waiting() {
  const { t } = useTranslation();
  return (
    <View style={styles.middle}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={usePalette().green} />
    </View>
  );
}

interface MessageProps {
  title: string;
  message?: string;
  pose?: MascotPose;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, offline or failed screen. */
export function MascotMessage({ title, message, pose = 'greet', children }: MessageProps) {
  return (
    <View style={styles.middle}>
      <Mascot pose={pose} size={140} />
      <Words variant="heading" centered>
        {title}
      </Words>
      {!!message && (
        <Words tone="quiet" centered>
          {message}
        </Words>
      )}
      {children}
    </View>
  );
}

export function LoadFailed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MascotMessage pose="rest" title={t('common.loadFailed')} message={t('common.loadFailedHint')}>
      <Button label={t('common.retry')} icon="refresh-cw" onPress={onRetry} />
    </MascotMessage>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Draws a query's data, or else its loading, failed or deleted (null) state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.data === null)
    return <MascotMessage pose="rest" title={t('common.gone')} message={t('common.goneHint')} />;
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <LoadFailed onRetry={() => void query.refetch()} /> : <Waiting />;
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: space.m,
    padding: space.m,
  },
});
