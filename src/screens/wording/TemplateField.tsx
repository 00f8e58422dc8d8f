import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import {
  type Placeholder,
  PLACEHOLDERS,
} from '../../domain/messages/templates';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  label: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

/** A template's text, with a chip that inserts each placeholder at the cursor. */
export function TemplateField(props: Props): ReactNode {
  const { value, onChangeText } = props;
  const { t } = useTranslation();
  const cursorIndex = useRef<number>(undefined);
  const insertPlaceholder = (placeholder: Placeholder): void => {
    const index = cursorIndex.current ?? value.length;
    const token = `{${placeholder}}`;
    cursorIndex.current = index + token.length;
    onChangeText(value.slice(0, index) + token + value.slice(index));
  };
  return (
    <>
      <Field
        {...props}
        multiline
        hint={t('wording.hint')}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndex.current = nativeEvent.selection.end;
        }}
        style={styles.input}
      />
      <Chips>
        {PLACEHOLDERS.map(placeholder => (
          <Chip
            key={placeholder}
            icon="plus"
            name={t('wording.insert')}
            label={t(`wording.placeholders.${placeholder}`)}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </Chips>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160, textAlignVertical: 'top' },
});
