import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import { usePalette } from '@/hooks/usePalette';
import { useSyncStatus } from '@/hooks/useSync';

const KINDS = ['answers', 'activities', 'others'] as const;

/** Says what is still waiting to be sent, and why. It draws nothing when all is well. */
export function SyncStatus() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { waitingByKind, problem, setAside, isSyncing, firstPullDone, syncNow } = useSyncStatus();
  const what = KINDS.filter((kind) => waitingByKind[kind] > 0)
    .map((kind) => t(`sync.${kind}`, { count: waitingByKind[kind] }))
    .join(', ');
  if (!what && !problem) return null;

  const trouble = problem ?? (setAside > 0 && !isSyncing ? 'setAside' : null);
  const status = trouble ?? (isSyncing ? 'sending' : 'waiting');
  const tone = trouble && trouble !== 'offline' ? 'warning' : 'quiet';
  const detail = what ? t('sync.stillToSend', { what }) : firstPullDone && t('sync.keepUsing');

  return (
    <Row testID="sync-status" gap={12}>
      <Icon name={trouble ? 'cloud-off' : 'upload-cloud'} tone={tone} />
      <Fill role="status">
        <Words variant="captionStrong" tone={tone}>
          {t(`sync.status.${status}`)}
        </Words>
        {!!detail && (
          <Words variant="caption" tone="quiet">
            {detail}
          </Words>
        )}
      </Fill>
      {status === 'sending' ? (
        <ActivityIndicator aria-hidden color={palette.quiet} style={styles.spinner} />
      ) : (
        <IconButton icon="refresh-cw" label={t('sync.tryNow')} onPress={syncNow} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ spinner: { width: 48, height: 48 } });
