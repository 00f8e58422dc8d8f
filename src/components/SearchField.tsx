import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { typography } from '../constants/typography';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  onFocus?: () => void;
  autoFocus?: boolean;
  /** A control at the end of the field. */
  children?: ReactNode;
}

const MAX_SEARCH_LENGTH = 200;

/** The white search box in a Strip. Its placeholder is a Text, which wraps where a native one is cut off. */
export function SearchField({
  label,
  value,
  onChange,
  onFocus,
  autoFocus,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="magnify" tone="secondary" />
      <View style={styles.inputArea}>
        <Text aria-hidden tone="secondary">
          {value === '' ? label : ' '}
        </Text>
        <TextInput
          role="searchbox"
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          autoFocus={autoFocus}
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.small,
    paddingLeft: spacing.medium,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  inputArea: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
  input: {
    ...typography.body,
    paddingHorizontal: spacing.small,
    paddingVertical: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
