import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import type { PlanStep } from '@/domain/planView';
import { size } from '@/utils/tokens';

export interface StepProps {
  step: PlanStep;
  onSkip: (step: PlanStep) => void;
}

/** The next activity spells its buttons out, which teaches the icons that the list uses alone. */
export function StepActions({ step, onSkip, spelledOut }: StepProps & { spelledOut?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, activity } = step;
  const route = { childId: item.childId, planItemId: item.id };
  const naming = (action: string) => t('plan.actionOn', { action, title: activity.title });

  const play = {
    icon: 'play',
    label: t(item.status === 'inProgress' ? 'plan.resume' : 'plan.start'),
    onPress: () => navigation.navigate('ActivitySetup', route),
  } as const;
  const print = {
    icon: 'printer',
    label: t('plan.print'),
    onPress: () => navigation.navigate('Printable', route),
  } as const;
  const skip = { icon: 'skip-forward', label: t('plan.skip.action'), onPress: () => onSkip(step) } as const;
  const others = activity.printablePdfUrl ? [print, skip] : [skip];

  return spelledOut ? (
    <Row wrap>
      <Button {...play} style={styles.wholeLine} />
      {others.map((action) => (
        <Button key={action.icon} {...action} look="plain" style={styles.sharedLine} />
      ))}
    </Row>
  ) : (
    <Row wrap>
      <Button {...play} aria-label={naming(play.label)} look="plain" style={styles.sharedLine} />
      {others.map((action) => (
        <IconButton key={action.icon} {...action} label={naming(action.label)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
  sharedLine: { flexGrow: 1, minHeight: size.target },
});
