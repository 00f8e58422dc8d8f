import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip, Chips } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Posting } from '../../domain/ledger/postings';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { balanceWords, nameIn } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import {
  type Choices,
  type Doubles,
  type Keep,
  type Pair,
  type PartyPair,
  USUAL_CHOICE,
} from '../../sync/merge';
import { Heading } from './Heading';

interface Props {
  doubles: Doubles;
  busy: boolean;
  onMerge(choices: Choices): void;
  onCancel(): void;
}

interface Line extends Pair<string> {
  id: string;
  title: string;
  keep: Keep;
  options: readonly Keep[];
}

const EITHER_OR_BOTH = ['both', 'cloud', 'phone'] as const;

/** Before a merge: what to keep of each thing that seems to be in both books. */
export function DoublesReview({
  doubles,
  busy,
  onMerge,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const { accounts } = useCatalog();
  const [choices, setChoices] = useState<Choices>({});
  const [opened, setOpened] = useState<Line>();

  const openingLine = (name: string, { phone, cloud }: Pair<Posting>): Line => {
    const words = ({ kind, amountMinor, date }: Posting): string =>
      [
        money(amountMinor),
        ...(kind === 'payment' ? [t('common.standing.advance')] : []),
        dayName(t, date),
      ].join(' · ');
    return {
      id: phone.id,
      title: t('sync.doubles.opening', { name }),
      phone: words(phone),
      cloud: words(cloud),
      keep: choices[phone.id] ?? USUAL_CHOICE.entries,
      options: EITHER_OR_BOTH,
    };
  };

  const partyLines = ({ phone, cloud, openings }: PartyPair): Line[] => {
    const words = (party: PartySummary): string =>
      [
        party.name,
        party.phone,
        balanceWords(t, party.type, party.balanceMinor, currency),
      ]
        .filter(Boolean)
        .join(' · ');
    const line: Line = {
      id: phone.id,
      title: phone.name,
      phone: words(phone),
      cloud: words(cloud),
      keep: choices[phone.id] ?? USUAL_CHOICE.parties,
      options:
        phone.type === cloud.type
          ? ['joined', ...EITHER_OR_BOTH]
          : EITHER_OR_BOTH,
    };
    return openings && line.keep === 'joined'
      ? [line, openingLine(cloud.name, openings)]
      : [line];
  };

  const lines = [
    ...doubles.openings.map(pair =>
      openingLine(nameIn(t, accounts, pair.phone.accountId), pair),
    ),
    ...doubles.parties.flatMap(partyLines),
  ];

  const footer = (
    <ButtonRow>
      <Button look="outline" label={t('common.cancel')} onPress={onCancel} />
      <Button
        label={t('sync.doubles.confirm')}
        busy={busy}
        onPress={() => onMerge(choices)}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('sync.link.merge')} footer={footer}>
      <List
        data={lines}
        keyExtractor={line => line.id}
        ListHeaderComponent={
          <Heading
            icon="call-merge"
            title={t('sync.doubles.title')}
            help={t('sync.doubles.help')}
          />
        }
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            <Text variant="row">{line.title}</Text>
            {(['phone', 'cloud'] as const).map(side => (
              <Text key={side} variant="detail" tone="secondary">
                {t(`sync.doubles.${side}`, { what: line[side] })}
              </Text>
            ))}
            <Chips>
              <Chip
                name={line.title}
                label={t(`sync.doubles.keep.${line.keep}`)}
                trailingIcon="chevron-down"
                onPress={() => setOpened(line)}
              />
            </Chips>
          </View>
        )}
      />
      {opened && (
        <ChoiceSheet
          title={opened.title}
          value={opened.keep}
          choices={opened.options.map(value => ({
            value,
            label: t(`sync.doubles.keep.${value}`),
            detail: value === 'cloud' || value === 'phone' ? opened[value] : '',
          }))}
          onChoose={keep => setChoices({ ...choices, [opened.id]: keep })}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: spacing.tiny,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
});
