import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { CustomerLanguagePicker } from '../../components/papers/LanguagePicker';
import {
  MessageHeading,
  MessagePreview,
} from '../../components/papers/Message';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { PartyDetail } from '../../database';
import type { Entry, MessageLanguage } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import {
  type MessageChannel,
  useOpenMessage,
} from '../../hooks/useOpenMessage';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { composeEntryMessage } from '../../i18n/entryMessage';
import { getMessageLanguage } from '../../i18n/messageLanguages';
import { useToday } from '../../store/today';

interface Props {
  entry: Entry;
  party: PartyDetail;
  shopLanguage: MessageLanguage | undefined;
}

/** Shows a message about the entry, and opens it in WhatsApp or SMS. The owner sends it there. */
export function TellCustomerCard({
  entry,
  party,
  shopLanguage,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const business = useBusiness();
  const today = useToday();
  const isHelper = useIsHelper();
  const openMessage = useOpenMessage();
  const action = useAction(t('common.shareFailed'));
  const language = getMessageLanguage(party, shopLanguage);
  const message = composeEntryMessage({
    entry,
    balanceMinor: party.balanceMinor,
    business,
    language,
    today,
  });
  const sendMessage = (channel: MessageChannel): Promise<boolean> =>
    action.run(() => openMessage(channel, party.phone, message));

  return (
    <View style={styles.card}>
      <MessageHeading title={t('entry.tellCustomer')}>
        {!isHelper && (
          <CustomerLanguagePicker party={party} language={language} />
        )}
      </MessageHeading>
      <View style={styles.body}>
        <MessagePreview message={message} language={language} />
        <View style={styles.buttons}>
          <Button
            look="in"
            icon="whatsapp"
            label={t('reminder.whatsApp')}
            onPress={() => sendMessage('whatsApp')}
            style={styles.button}
          />
          <Button
            look="outline"
            label={t('reminder.sms')}
            onPress={() => sendMessage('sms')}
            style={styles.button}
          />
          <Button
            look="outline"
            label={t('receipt.title')}
            spokenLabel={t('receipt.open')}
            onPress={() => navigate('Receipt', { entryId: entry.id })}
            style={styles.button}
          />
        </View>
        {!party.phone && (
          <Text variant="detail" tone="secondary">
            {t('reminder.noPhone')}
          </Text>
        )}
        <PhoneWarning phone={party.phone} />
        <Notice kind="error" message={action.error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.medium,
    padding: spacing.medium,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  body: { gap: spacing.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.small },
});
