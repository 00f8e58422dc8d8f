import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { Entry } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { kindName, reasonName } from '../../i18n/bookWords';

interface Props {
  entry: Entry;
  isJustSaved: boolean;
}

/** The head of Entry Detail: what the entry is, its amount, its note and the sum as typed. */
export function EntrySummary({ entry, isJustSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const kind = entry.reason ? reasonName(t, entry) : kindName(t, entry);
  const caption = [entry.note, entry.amountExpression]
    .filter(Boolean)
    .join(' · ');
  return (
    <Strip>
      <View accessible testID="entrySummary" style={styles.summary}>
        {isJustSaved && (
          <View style={styles.icon}>
            <Icon name="check-circle" size={40} tone="in" />
          </View>
        )}
        <Text variant="detail" tone="secondary" centered>
          {isJustSaved ? t('entry.saved', { kind }) : kind}
        </Text>
        <Text variant="amount" centered>
          {money(entry.amountMinor)}
        </Text>
        {caption ? (
          <Text variant="detail" tone="secondary" centered>
            {caption}
          </Text>
        ) : null}
      </View>
    </Strip>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.medium },
  icon: { alignItems: 'center' },
});
