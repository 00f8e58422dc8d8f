import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { fieldStyle } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { CustomerLanguagePicker } from '../../components/papers/LanguagePicker';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Segments } from '../../components/Segments';
import { spacing } from '../../constants/layout';
import { saveSettings, saveTemplate } from '../../database';
import { useAction } from '../../hooks/useAction';
import type { DoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import {
  type MessageChannel,
  useOpenMessage,
} from '../../hooks/useOpenMessage';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { remindedAtMs } from '../../store/reminders';
import type { Reminder } from './readReminder';
import { useReminderDraft } from './useReminderDraft';

interface Props {
  reminder: Reminder;
  /** Outlives this form, which the next party's replaces under the finger. */
  guardTap: DoubleTapGuard;
  /** Present in a run of several reminders. */
  skipButton: ReactNode;
  onOpened(): void;
}

export function ReminderForm({
  reminder,
  guardTap,
  skipButton,
  onOpened,
}: Props): ReactNode {
  const { party, language } = reminder;
  const { t } = useTranslation();
  const write = useQuickWrite();
  const openMessage = useOpenMessage();
  const action = useAction(t('common.shareFailed'));
  const [tone, setTone] = useState(reminder.lastTone);
  const { message, setMessage, canKeep, keptTemplate, setIsKept } =
    useReminderDraft(reminder, tone);
  const isBlank = message.trim() === '';

  const openReminder = async (channel: MessageChannel): Promise<void> => {
    await openMessage(channel, party.phone, message);
    await write(async tx => {
      remindedAtMs(party.id).set(tx, tx.nowMs);
      await saveSettings(tx, { reminderTone: tone });
      if (keptTemplate)
        await saveTemplate(tx, { kind: tone, language }, keptTemplate);
    });
    onOpened();
  };
  const sendReminder = (channel: MessageChannel): void =>
    guardTap(() => action.run(() => openReminder(channel)));

  return (
    <>
      <View style={styles.choices}>
        <Segments
          name={t('reminder.tone')}
          values={['gentle', 'firm'] as const}
          labelOf={value => t(`wording.kinds.${value}`)}
          value={tone}
          onChange={value => setTone(value)}
          style={styles.tones}
        />
        <CustomerLanguagePicker party={party} language={language} />
      </View>
      {/* App already pads for the keyboard. With BottomSheetTextInput, the sheet would subtract its height again on iOS. */}
      <TextInput
        multiline
        aria-label={t('reminder.message')}
        value={message}
        onChangeText={setMessage}
        style={[fieldStyle, styles.message]}
      />
      {canKeep && (
        <Chip
          label={t('wording.keep')}
          checked={Boolean(keptTemplate)}
          onPress={() => setIsKept(!keptTemplate)}
        />
      )}
      <Notice message={canKeep === false && t('wording.onlyThisMessage')} />
      <Notice message={!party.phone && t('reminder.noPhone')} />
      <PhoneWarning phone={party.phone} />
      <Notice kind="error" message={action.error} />
      <ButtonRow fitsThree>
        {skipButton}
        <Button
          look="outline"
          label={t('reminder.sms')}
          disabled={isBlank}
          onPress={() => sendReminder('sms')}
        />
        <Button
          look="outline"
          label={t('reminder.share')}
          disabled={isBlank}
          onPress={() => sendReminder('shareSheet')}
        />
      </ButtonRow>
      <Button
        look="in"
        icon="whatsapp"
        label={t('reminder.whatsApp')}
        disabled={isBlank}
        onPress={() => sendReminder('whatsApp')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
  },
  tones: { flexGrow: 1, flexShrink: 1 },
  message: { minHeight: 176, textAlignVertical: 'top' },
});
