import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, IconDisc } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { RowButton } from '../../components/IconButton';
import { PagedList } from '../../components/List';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { type BinLine, binPage } from '../../database';
import { BIN_DAYS } from '../../domain/records/bin';
import { useBin } from '../../hooks/useBin';
import { useCatalog } from '../../hooks/useBook';
import { useBookPages } from '../../hooks/useBookQuery';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { entryName, kindName, nameOf } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import { describeSchedule, getRepeatName } from '../../i18n/repeatWords';

export function BinScreen(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const catalog = useCatalog();
  const bin = useBin();
  const guardTap = useDoubleTapGuard();
  const pages = useBookPages((tx, page) => binPage(tx, page), []);

  const describe = (line: BinLine): ListRowProps => {
    if (line.collection === 'parties')
      return {
        leading: <Avatar name={line.record.name} />,
        title: line.record.name,
        details: [t(`common.party.${line.record.type}`)],
      };
    if (line.collection === 'repeats')
      return {
        leading: <IconDisc icon="repeat" />,
        title: getRepeatName(t, line.record, catalog),
        details: [line.party?.name, describeSchedule(t, line.record)],
      };
    if (line.collection !== 'entries')
      return {
        leading: <IconDisc icon="folder-outline" />,
        title: nameOf(t, line.record),
        details: [t(`bin.${line.collection}`)],
      };
    const entry = line.record;
    return {
      leading: <IconDisc icon="receipt-text-outline" />,
      title: line.party?.name ?? entryName(t, entry, catalog),
      details: [entry.note, dayName(t, entry.date)],
      figure: money(entry.amountMinor),
      caption: kindName(t, entry),
    };
  };

  const renderLine = (line: BinLine): ReactElement => {
    const { details = [], ...row } = describe(line);
    return (
      <ListRow
        {...row}
        details={[...details, t('bin.daysLeft', { count: line.daysLeft })]}
        trailing={
          <RowButton
            icon="restore"
            label={t('bin.restore', {
              name: [row.title, row.figure].filter(Boolean).join(' '),
            })}
            onPress={() =>
              guardTap(() => bin.restore(line.collection, line.record.id))
            }
          />
        }
      />
    );
  };

  const help = (
    <Strip>
      <Text variant="detail" style={styles.help}>
        {t('bin.help', { days: BIN_DAYS })}
      </Text>
    </Strip>
  );
  return (
    <Screen title={t('settings.bin')}>
      <PagedList
        pages={pages}
        keyOf={({ collection, record }) => `${collection}/${record.id}`}
        renderLine={renderLine}
        header={pages.data?.lines.length ? help : undefined}
        empty={
          <EmptyState
            icon="delete-empty-outline"
            title={t('bin.empty')}
            help={t('bin.emptyHelp', { days: BIN_DAYS })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { paddingVertical: spacing.medium },
});
