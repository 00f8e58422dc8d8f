import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Text, type Tone } from '../../components/Text';
import { sizes, spacing } from '../../constants/layout';

interface Props extends TextInputProps {
  label: string;
  labelTone?: Tone;
  error?: string;
  removeLabel: string;
  onRemove(): void;
}

/** A field that a chip adds to the form. */
export function OptionalField({
  labelTone,
  removeLabel,
  onRemove,
  ...field
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text variant="row" tone={labelTone}>
          {field.label}
        </Text>
      </View>
      <View style={styles.field}>
        <Field compact placeholder="" {...field} />
      </View>
      <IconButton
        icon="close"
        tone="secondary"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: {
    flexShrink: 1,
    minWidth: 80,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingRight: spacing.small,
  },
  field: { flexGrow: 1, flexBasis: '40%' },
});
