import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Shortcut, Shortcuts } from '../../components/Shortcuts';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { PartyDetail } from '../../database';
import { overdueMinor } from '../../domain/ledger/bills';
import { owesUs } from '../../domain/messages/reminders';
import { upiIdOf } from '../../domain/money/upi';
import { useBusiness } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { standingOf } from '../../i18n/bookWords';
import { useToday } from '../../store/today';
import { Reminders } from '../reminder/Reminders';

interface Props {
  party: PartyDetail;
}

export function BalanceFigure({ party }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { type, balanceMinor, creditLimitMinor } = party;
  const lateMinor = overdueMinor(party, useToday());
  return (
    <StripFigure
      label={t(`common.standingTitle.${standingOf(type, balanceMinor)}`)}
      figure={money(Math.abs(balanceMinor))}
      tone={balanceMinor < 0 ? 'in' : 'plain'}
    >
      {lateMinor > 0 && (
        <Text variant="label" tone="out">
          {t('dues.amountOverdue', { amount: money(lateMinor) })}
        </Text>
      )}
      {creditLimitMinor !== undefined && (
        <Text variant="detail" tone="secondary">
          {t('party.limit', { amount: money(creditLimitMinor) })}
        </Text>
      )}
      {party.archived && (
        <Text variant="detail" tone="secondary">
          {t('common.archived')}
        </Text>
      )}
    </StripFigure>
  );
}

export function LedgerHeader({ party }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const upiId = upiIdOf(useBusiness());
  const [reminding, setReminding] = useState(false);
  const partyId = party.id;
  return (
    <>
      <Strip>
        <BalanceFigure party={party} />
        {party.notes && (
          <Text variant="detail" tone="secondary" style={styles.notes}>
            {party.notes}
          </Text>
        )}
      </Strip>
      {party.lastEntryDate && (
        <Shortcuts>
          {owesUs(party) && (
            <Shortcut
              icon="whatsapp"
              label={t('reminder.remind')}
              onPress={() => setReminding(true)}
            />
          )}
          <Shortcut
            icon="file-document-outline"
            label={t('party.statement')}
            onPress={() => navigate('Report', { kind: 'statement', partyId })}
          />
          {party.balanceMinor > 0 && (
            <Shortcut
              icon="format-list-checks"
              label={t('dues.openBills')}
              onPress={() => navigate('OpenBills', { partyId })}
            />
          )}
          {party.type === 'customer' && upiId && (
            <Shortcut
              icon="qrcode"
              label={t('party.upiQr')}
              onPress={() => navigate('UpiQr', { partyId })}
            />
          )}
        </Shortcuts>
      )}
      {reminding && (
        <Reminders partyIds={[partyId]} onClose={() => setReminding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingBottom: spacing.small },
});
