import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';

interface Step {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface Props {
  /** What the value is, for a screen reader. */
  name: string;
  value: string;
  /** Fills the box, for a value that is not the usual one. */
  isHighlighted?: boolean;
  onPressValue(): void;
  down: Step;
  up: Step;
}

function StepButton({ icon, label, disabled, onPress }: Step): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={18} tone="primary" />
    </Touchable>
  );
}

/** A value between two step buttons. */
export function Stepper({
  name,
  value,
  isHighlighted,
  onPressValue,
  down,
  up,
}: Props): ReactNode {
  return (
    <View style={styles.stepper}>
      <View style={[styles.box, isHighlighted && styles.highlighted]} />
      <StepButton {...down} />
      <Touchable
        aria-label={`${name}: ${value}`}
        onPress={() => onPressValue()}
        style={[styles.button, styles.value]}
      >
        <Text variant="row" centered>
          {value}
        </Text>
      </Touchable>
      <StepButton {...up} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', maxWidth: '100%' },
  // Drawn smaller than the touch targets, to keep a list of steppers calm.
  box: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 4,
    right: 4,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.strip, borderColor: colors.primary },
  button: { alignItems: 'center', justifyContent: 'center' },
  value: { flexShrink: 1 },
  disabled: { opacity: 0.3 },
});
