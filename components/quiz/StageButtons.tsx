import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { FRAME } from '@/domain/layout/stage';
import { useSettled } from '@/hooks/useSettled';
import { useStage } from '@/hooks/useStage';
import { lightPalette, radius } from '@/utils/tokens';

import { Drawing } from './CatalogPicture';
import { PointingHand } from './PointingHand';
import { StageWords } from './StageWords';

interface SideProps extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  caption: string;
  isOn?: boolean;
  pointed?: boolean;
  children: ReactNode;
}

/** A small action beside the green one, known by its picture. */
export function SideButton({ caption, isOn, pointed, children, ...rest }: SideProps) {
  const { scale, isLandscape } = useStage();
  const shape = isLandscape ? { height: FRAME.action * scale } : { width: 72 * scale };
  return (
    <Tappable
      aria-label={caption}
      style={[styles.button, isOn && styles.on, pointed && styles.above, shape]}
      {...rest}
    >
      {children}
      <StageWords size={13 * scale}>{caption}</StageWords>
      {pointed && <PointingHand />}
    </Tappable>
  );
}

export function UnsureButton(props: Pick<SideProps, 'isOn' | 'pointed' | 'onPress' | 'disabled'>) {
  const { t } = useTranslation();
  const { scale } = useStage();
  return (
    <SideButton testID="unsure" caption={t('diagnostic.controls.unsure')} {...props}>
      <Drawing name="shrug" size={36 * scale} />
    </SideButton>
  );
}

export interface GoAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface GoProps extends GoAction {
  disabled?: boolean;
  pointed?: boolean;
  /** Draws the icon alone, large. */
  wordless?: boolean;
  /** Drawn in place of the icon. */
  children?: ReactNode;
}

/** The green button, always in the same place. */
export function GoButton({ label, icon, onPress, disabled, pointed, wordless, children }: GoProps) {
  const { scale, isLandscape } = useStage();
  // One that waits for an answer cannot be hit by a double tap.
  const [startedDisabled] = useState(disabled);
  const isSettled = useSettled() || startedDisabled;
  return (
    <Tappable
      testID="go"
      aria-label={label}
      disabled={disabled || !isSettled}
      onPress={onPress}
      style={[styles.button, styles.go, disabled && styles.waiting, !isLandscape && styles.inLine]}
    >
      {children || (
        <Icon name={icon} size={(wordless ? 40 : 28) * scale} tone={disabled ? 'outline' : 'onMint'} />
      )}
      {!wordless && (
        <StageWords size={(isLandscape ? 13 : 20) * scale} style={styles.label}>
          {label}
        </StageWords>
      )}
      {pointed && <PointingHand />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: lightPalette.track,
    backgroundColor: lightPalette.card,
  },
  on: { borderColor: lightPalette.selectedEdge, backgroundColor: lightPalette.selected },
  above: { zIndex: 1 },
  go: { flex: 1, gap: 6, borderColor: lightPalette.selectedEdge, backgroundColor: lightPalette.mint },
  waiting: { borderColor: lightPalette.hairline, backgroundColor: lightPalette.hairline },
  inLine: { flexDirection: 'row' },
  label: { flexShrink: 1, textAlign: 'center', color: lightPalette.onMint },
});
