import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { type PartyDetail, saveSettings } from '../../database';
import { smsLink } from '../../domain/messages/reminders';
import { homeCountry, whatsAppLink } from '../../domain/messages/whatsApp';
import { type Entry, type Language, LANGUAGES } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useServices } from '../../hooks/useServices';
import { composeEntryMessage } from '../../i18n/entryMessage';
import { useToday } from '../../store/today';

interface Props {
  entry: Entry;
  party: PartyDetail;
  language: Language;
}

/** Shows a message about the entry, and opens it in WhatsApp or SMS. The owner sends it there. */
export function TellCustomerCard({ entry, party, language }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { links, sharing, locale } = useServices();
  const business = useBusiness();
  const today = useToday();
  const write = useQuickWrite();
  const action = useAction(t('common.shareFailed'));
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const message = composeEntryMessage({
    entry,
    balanceMinor: party.balanceMinor,
    business,
    language,
    today,
  });
  const languageName = t(`common.languages.${language}`);

  const openMessage = (app: 'whatsApp' | 'sms'): Promise<boolean> =>
    action.run(async () => {
      const country = homeCountry(business, locale);
      const link =
        app === 'sms'
          ? smsLink(party.phone, message, country)
          : whatsAppLink(party.phone, country, message);
      if (!(await links.open(link))) await sharing.shareText(message);
    });

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="row">
          {t('entry.tellCustomer')}
        </Text>
        <Touchable
          aria-label={`${t('settings.language')}: ${languageName}`}
          onPress={() => setIsChoosingLanguage(true)}
          style={styles.language}
        >
          <Text variant="label" tone="primary">
            {languageName}
          </Text>
          <Icon name="chevron-down" size={18} tone="primary" />
        </Touchable>
      </View>
      <View style={styles.body}>
        <Text variant="detail" selectable style={styles.message}>
          {message}
        </Text>
        <View style={styles.buttons}>
          <Button
            look="in"
            icon="whatsapp"
            label={t('reminder.whatsApp')}
            onPress={() => openMessage('whatsApp')}
            style={styles.button}
          />
          <Button
            look="outline"
            label={t('reminder.sms')}
            onPress={() => openMessage('sms')}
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
      {isChoosingLanguage && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGES.map(value => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language}
          onChoose={reminderLanguage =>
            write(tx => saveSettings(tx, { reminderLanguage }))
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  language: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  body: { gap: spacing.small },
  message: {
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.band,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.small },
});
