import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Words } from '@/components/common/Words';
import type { PlanView } from '@/domain/planView';
import { formatDay } from '@/utils/dates';
import { space } from '@/utils/tokens';

const SHOWN = 5;

/** The latest done items. Progress lists them all. */
export function DoneList({ entries }: { entries: PlanView['done'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childId = entries[0]?.item.childId;
  if (!childId) return null;
  const openProgress = () => navigation.navigate('Progress', { childId });
  return (
    <View testID="plan-done" style={styles.list}>
      <Words variant="heading">{t('plan.done.title')}</Words>
      {entries.slice(0, SHOWN).map(({ item, activity }) => (
        <ListRow
          key={item.id}
          icon="check"
          title={activity.title}
          detail={t(`plan.done.${item.mode ?? 'digital'}`, {
            score: Math.round(item.score ?? 0),
            day: formatDay(item.completedAt),
          })}
        />
      ))}
      {entries.length > SHOWN && <Button look="link" label={t('plan.done.all')} onPress={openProgress} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.s, marginTop: space.m } });
