import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoicesProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChoose(value: Value): void;
}

interface Props<Value> extends ChoicesProps<Value> {
  onClose(): void;
  /** Rows under the choices, such as Add account. */
  children?: ReactNode;
}

export function Choices<Value>({
  title,
  choices,
  value,
  onChoose,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      {choices.map((choice, index) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={chosen}
            aria-label={[choice.label, choice.detail]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChoose(choice.value)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Icon
              name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
              tone={chosen ? 'primary' : 'secondary'}
            />
            <View style={styles.words}>
              <Text variant="row">{choice.label}</Text>
              {choice.detail ? (
                <Text variant="detail" tone="secondary">
                  {choice.detail}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Picks one of a few, and closes. */
export function ChoiceSheet<Value>({
  onClose,
  onChoose,
  children,
  ...choices
}: Props<Value>): ReactNode {
  const choose = (value: Value): void => {
    onClose();
    onChoose(value);
  };
  return (
    <Sheet title={choices.title} onClose={onClose}>
      <Choices {...choices} onChoose={choose} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  chosen: { backgroundColor: colors.strip },
  words: { flex: 1, gap: 2 },
});
