import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { getRound, listParties } from '../../database';
import { useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';
import { useResumeDraft } from '../entry/useResumeDraft';
import { HandOverButton } from '../lock/HandOverButton';
import { CustomerList } from './CustomerList';

function RoundBanner(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const lines = useBookQuery(tx => getRound(tx, today), [today]).data ?? [];
  const count = lines.filter(
    ({ entry, skip, problem }) => !entry && !skip && !problem,
  ).length;
  if (count === 0) return null;
  return (
    <Banner
      icon="repeat"
      message={t('repeats.round.notice', { count })}
      onPress={() => navigate('Round')}
    />
  );
}

export function HelperHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: businessName } = useBusiness();
  const isKeyboardShown = useKeyboardShown();
  const [search, setSearch] = useState('');
  const query = useBookQuery(
    async tx =>
      (await listParties(tx)).filter(({ type }) => type === 'customer'),
    [],
  );
  const { navigate } = navigation;

  useResumeDraft();
  useEffect(
    () => navigation.addListener('blur', () => setSearch('')),
    [navigation],
  );

  return (
    <Screen
      title={businessName}
      actions={
        <>
          <IconButton
            icon="format-list-text"
            label={t('helper.entriesToday')}
            onPress={() => navigate('HelperEntries')}
          />
          <HandOverButton />
        </>
      }
      footer={
        !isKeyboardShown && (
          <ButtonRow>
            <Button
              look="outline"
              label={t('party.customer.add')}
              onPress={() => navigate('PartyForm', { type: 'customer' })}
            />
            <Button
              look="in"
              label={t('common.kinds.cash_in')}
              onPress={() => navigate('EntryForm', { kind: 'cash_in' })}
            />
          </ButtonRow>
        )
      }
    >
      <Strip>
        <View accessible style={styles.role}>
          <Icon name="account-key-outline" size={18} tone="primary" />
          <Text variant="label" tone="primary">
            {t('helper.mode')}
          </Text>
        </View>
        <SearchField
          label={t('helper.search')}
          value={search}
          onChange={setSearch}
        />
      </Strip>
      {search === '' && <RoundBanner />}
      {query.data ? (
        <CustomerList customers={query.data} search={search} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
});
