import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip, Chips } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { DetailRow } from '../../components/DetailRow';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { SUMMARY_TOTALS } from '../../domain/backup/protocol';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Posting } from '../../domain/ledger/postings';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { balanceWords, nameIn } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import {
  type Choices,
  type Doubles,
  getOpeningChoice,
  getPartyChoice,
  type Keep,
  type OpeningPair,
  type Pair,
  type PartyPair,
} from '../../sync/merge';
import { previewMerge } from '../../sync/mergePreview';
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
  options: { value: Keep; label: string; detail?: string }[];
  /** The balance that the choices give a joined ledger. */
  result?: string;
}

const SIDES = ['phone', 'cloud'] as const;
const EITHER_OR_BOTH = ['both', 'cloud', 'phone'] as const;

function getChosenLabel({ options, keep }: Line): string {
  return options.find(({ value }) => value === keep)?.label ?? '';
}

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

  const preview = previewMerge(doubles, choices);

  const createOptions = (
    values: readonly Keep[],
    sides: Pair<string>,
  ): Line['options'] =>
    values.map(value => ({
      value,
      label: t(`sync.doubles.keep.${value}`),
      detail: value === 'cloud' || value === 'phone' ? sides[value] : undefined,
    }));

  const formatOpening = ({ kind, amountMinor, date }: Posting): string =>
    [
      money(kind === 'cash_out' ? -amountMinor : amountMinor),
      ...(kind === 'payment' ? [t('common.standing.advance')] : []),
      dayName(t, date),
    ].join(' · ');

  const createOpeningLine = (name: string, pair: OpeningPair): Line => {
    const formatSide = (openings: Posting[]): string =>
      openings.map(formatOpening).join(', ') || t('sync.doubles.noOpening');
    const sides = {
      phone: formatSide(pair.phone),
      cloud: formatSide(pair.cloud),
    };
    const emptySide = SIDES.find(side => pair[side].length === 0);
    return {
      ...sides,
      id: pair.id,
      title: t('sync.doubles.opening', { name }),
      keep: getOpeningChoice(pair, choices),
      options: emptySide
        ? [
            { value: emptySide, label: t('sync.doubles.leaveOut') },
            { value: 'both', label: t('sync.doubles.addOnTop') },
          ]
        : createOptions(EITHER_OR_BOTH, sides),
    };
  };

  const formatParty = (party: PartySummary): string =>
    [
      party.name,
      party.phone,
      balanceWords(t, party.type, party.balanceMinor, currency),
    ]
      .filter(Boolean)
      .join(' · ');

  const createPartyLines = (pair: PartyPair): Line[] => {
    const { phone, cloud, openings } = pair;
    const sides = { phone: formatParty(phone), cloud: formatParty(cloud) };
    const keep = getPartyChoice(pair, choices);
    const joined =
      keep === 'joined' ? preview.ledgers.get(cloud.id) : undefined;
    const line: Line = {
      ...sides,
      id: phone.id,
      title: phone.name,
      keep,
      options: createOptions(
        phone.type === cloud.type
          ? ['joined', ...EITHER_OR_BOTH]
          : EITHER_OR_BOTH,
        sides,
      ),
      result:
        joined && balanceWords(t, joined.type, joined.balanceMinor, currency),
    };
    return joined && openings
      ? [line, createOpeningLine(cloud.name, openings)]
      : [line];
  };

  const lines = [
    ...doubles.openings.map(pair =>
      createOpeningLine(nameIn(t, accounts, pair.phone[0]?.accountId), pair),
    ),
    ...doubles.parties.flatMap(createPartyLines),
  ];

  const totals = (
    <View testID="mergedBook">
      <Band title={t('sync.doubles.totals')} />
      {SUMMARY_TOTALS.map(total => (
        <DetailRow
          key={total}
          label={t(`backup.totals.${total}`)}
          value={money(preview[total])}
        />
      ))}
    </View>
  );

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
        ListFooterComponent={totals}
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            <Text variant="row">{line.title}</Text>
            {SIDES.map(side => (
              <Text key={side} variant="detail" tone="secondary">
                {t(`sync.doubles.${side}`, { what: line[side] })}
              </Text>
            ))}
            <Chips>
              <Chip
                name={line.title}
                label={getChosenLabel(line)}
                trailingIcon="chevron-down"
                onPress={() => setOpened(line)}
              />
            </Chips>
            {line.result ? (
              <Text variant="label">
                {t('sync.doubles.result', { what: line.result })}
              </Text>
            ) : null}
          </View>
        )}
      />
      {opened && (
        <ChoiceSheet
          title={opened.title}
          value={opened.keep}
          choices={opened.options}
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
