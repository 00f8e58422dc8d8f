import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { fieldStyle } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Segments } from '../../components/Segments';
import { saveSettings } from '../../database';
import type { PartySummary } from '../../domain/ledger/partyList';
import { LANGUAGES } from '../../domain/records';
import { type OpenBill, smsLink } from '../../domain/messages/reminders';
import { homeCountry, whatsAppLink } from '../../domain/messages/whatsApp';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import type { DoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useServices } from '../../hooks/useServices';
import { remindedAtMs } from '../../store/reminders';
import { useToday } from '../../store/today';
import { reminderMessage, type Wording } from './reminderWords';

interface Props {
  party: PartySummary;
  openBills: readonly OpenBill[];
  /** How the last reminder was worded. */
  usual: Wording;
  /** Outlives this form, which the next party's replaces under the finger. */
  guardTap: DoubleTapGuard;
  onOpened(): void;
}

export function ReminderForm({
  party,
  openBills,
  usual,
  guardTap,
  onOpened,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { links, sharing, locale } = useServices();
  const business = useBusiness();
  const today = useToday();
  const write = useQuickWrite();
  const action = useAction(t('common.shareFailed'));
  const [wording, setWording] = useState(usual);
  // Each wording keeps its own edits, so that trying another loses nothing.
  const [edits, setEdits] = useState<Partial<Record<string, string>>>({});
  const version = wording.reminderLanguage + wording.reminderTone;
  const message =
    edits[version] ??
    reminderMessage(party, openBills, business, wording, today);
  const blank = message.trim() === '';

  const country = homeCountry(business, locale);

  const send = (linkOf?: () => string): Promise<boolean> =>
    action.run(async () => {
      if (!linkOf || !(await links.open(linkOf())))
        await sharing.shareText(message);
      await write(tx => {
        remindedAtMs(party.id).set(tx, tx.nowMs);
        return saveSettings(tx, wording);
      });
      onOpened();
    });
  const open = (linkOf?: () => string): void => guardTap(() => send(linkOf));

  return (
    <>
      <ButtonRow>
        <Segments
          name={t('reminder.tone')}
          values={['gentle', 'firm'] as const}
          labelOf={tone => t(`reminder.${tone}.name`)}
          value={wording.reminderTone}
          onChange={reminderTone => setWording({ ...wording, reminderTone })}
        />
        <Segments
          name={t('settings.language')}
          values={LANGUAGES}
          labelOf={language => t(`common.languages.${language}`)}
          value={wording.reminderLanguage}
          onChange={reminderLanguage =>
            setWording({ ...wording, reminderLanguage })
          }
        />
      </ButtonRow>
      {/* App already pads for the keyboard. With BottomSheetTextInput, the sheet would subtract its height again on iOS. */}
      <TextInput
        multiline
        aria-label={t('reminder.message')}
        value={message}
        onChangeText={text => setEdits({ ...edits, [version]: text })}
        style={[fieldStyle, styles.message]}
      />
      <Notice message={!party.phone && t('reminder.noPhone')} />
      <PhoneWarning phone={party.phone} />
      <Notice kind="error" message={action.error} />
      <Button
        look="in"
        icon="whatsapp"
        label={t('reminder.whatsApp')}
        disabled={blank}
        onPress={() => open(() => whatsAppLink(party.phone, country, message))}
      />
      <ButtonRow>
        <Button
          look="outline"
          icon="message-text-outline"
          label={t('reminder.sms')}
          disabled={blank}
          onPress={() => open(() => smsLink(party.phone, message, country))}
        />
        <Button
          look="outline"
          icon="share-variant"
          label={t('reminder.share')}
          disabled={blank}
          onPress={() => open()}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 176, textAlignVertical: 'top' },
});
