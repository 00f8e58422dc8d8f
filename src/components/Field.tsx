import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { typography } from '../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRegisterFieldError } from '../hooks/useFieldErrors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldProps extends Labelling, TextInputProps {
  /** Shows the label inside the empty field, where room is short. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

interface ChoiceFieldProps extends Labelling {
  value: string;
  onPress(): void;
  disabled?: boolean;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  useRegisterFieldError(message);
  return message ? (
    <Text
      role="alert"
      accessibilityLiveRegion="polite"
      variant="detail"
      tone="out"
    >
      {message}
    </Text>
  ) : null;
}

/** Any control with its label above, and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Partial<Labelling> & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.labelled}>
      {label ? (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {hint && !error ? (
        <Text variant="detail" tone="secondary">
          {hint}
        </Text>
      ) : (
        <FieldError message={error} />
      )}
    </View>
  );
}

/** Of the fields that one save refuses, the first takes the focus, which scrolls it into view. */
let focusTaken = false;

export function Field({
  ref,
  label,
  hint,
  error,
  compact,
  style,
  ...input
}: FieldProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput);
  useEffect(() => {
    if (!error || focusTaken) return;
    focusTaken = true;
    queueMicrotask(() => (focusTaken = false));
    field.current?.focus();
  }, [error]);
  return (
    <Labelled label={compact ? undefined : label} hint={hint} error={error}>
      <TextInput
        ref={field}
        aria-label={label}
        placeholder={compact ? label : undefined}
        placeholderTextColor={colors.secondaryText}
        style={[fieldStyle, Boolean(error) && styles.refused, style]}
        {...input}
      />
    </Labelled>
  );
}

/** Looks like a field, and opens a sheet. */
export function ChoiceField({
  value,
  onPress,
  disabled,
  ...labelling
}: ChoiceFieldProps): ReactNode {
  return (
    <Labelled {...labelling}>
      <Touchable
        aria-label={`${labelling.label}: ${value}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          styles.box,
          styles.choice,
          disabled && styles.fixed,
          Boolean(labelling.error) && styles.refused,
        ]}
      >
        <Text>{value}</Text>
        <Icon
          name={disabled ? 'lock-outline' : 'chevron-down'}
          tone="secondary"
        />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: spacing.tiny },
  box: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: { ...typography.body, color: colors.text },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fixed: { backgroundColor: colors.band },
  refused: { borderColor: colors.moneyOut },
});

export const fieldStyle = [styles.box, styles.input];
