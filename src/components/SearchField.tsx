import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { typography } from '../constants/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** A row of a Strip. */
export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          value={value}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.stripRule,
  },
  search: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.small,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
