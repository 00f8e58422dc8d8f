import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { spacing } from '../../constants/layout';
import {
  damageReport,
  listLostRecords,
  type LostRecordLine,
} from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { kindName } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';

function getTitle(
  t: TFunction,
  { collection, partyName }: LostRecordLine,
): string {
  if (partyName) return partyName;
  switch (collection) {
    case 'entries':
      return t('check.lostEntry');
    case 'business':
      return t('settings.profile');
    case 'accounts':
    case 'categories':
      return t(`bin.${collection}`);
    case 'repeats':
      return t('repeats.one');
    case 'skips':
      return t('sync.records.skips');
    case 'attachments':
    case 'templates':
    case 'logos':
    case 'counts':
      return t(`sync.records.${collection}`);
    default:
      return t('check.lostDetails');
  }
}

function getAdvice(
  t: TFunction,
  { collection, hasSubstitute }: LostRecordLine,
): string {
  if (hasSubstitute) return t('check.checkDetails');
  return t(collection === 'entries' ? 'check.notCounted' : 'check.addAgain');
}

export function LostRecords(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const write = useQuickWrite();
  const query = useBookQuery(
    async tx => ({
      lines: await listLostRecords(tx),
      hasUnlistedLoss: (await damageReport.get(tx))?.hasUnlistedLoss,
    }),
    [],
  );
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      <Band title={t('check.lostList')} />
      {query.data.lines.map(line => (
        <ListRow
          key={`${line.collection}/${line.id}`}
          title={getTitle(t, line)}
          details={[
            line.posting && dayName(t, line.posting.date),
            getAdvice(t, line),
          ]}
          figure={line.posting && money(line.posting.amountMinor)}
          caption={line.posting && kindName(t, line.posting)}
        />
      ))}
      <Notice
        inset
        kind="warning"
        message={query.data.hasUnlistedLoss && t('check.unlisted')}
      />
      <Button
        look="outline"
        label={t('check.acknowledge')}
        onPress={() => write(tx => damageReport.set(tx, undefined))}
        style={styles.acknowledge}
      />
    </>
  );
}

const styles = StyleSheet.create({
  acknowledge: { margin: spacing.gutter },
});
