import { ScrollView, StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radius, size, space } from '@/utils/tokens';

import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
  /** One line that scrolls sideways, with the label for screen readers alone: for filters. */
  strip?: boolean;
}

/** Picks one of a few values. */
export function Chips<Value>({ label, choices, value, onChange, error, strip }: Props<Value>) {
  const palette = usePalette();
  const group = (
    <Row wrap={!strip} role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const colors = isChosen
          ? { backgroundColor: palette.selected, borderColor: palette.selectedEdge }
          : { backgroundColor: palette.card, borderColor: palette.outline };
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, colors]}
          >
            {isChosen && <Icon name="check" size={16} tone="green" />}
            <Words tone={isChosen ? 'green' : 'text'} style={styles.label}>
              {choice.label}
            </Words>
          </Tappable>
        );
      })}
    </Row>
  );
  return strip ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {group}
    </ScrollView>
  ) : (
    <Labelled label={label} error={error}>
      {group}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0 },
});
