import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SheetTitle } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { getPartySummary, getSettings, openBillsPage } from '../../database';
import { owesUs, REMINDER_BILL_COUNT } from '../../domain/messages/reminders';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { languageFor } from '../../store/language';
import { remindedAtMs } from '../../store/reminders';
import { useToday } from '../../store/today';
import { ReminderForm } from './ReminderForm';
import { remindedWords } from './reminderWords';

export interface ReminderSheetProps {
  partyIds: readonly string[];
  onClose(): void;
}

export default function ReminderSheet({
  partyIds,
  onClose,
}: ReminderSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const bottomInset = useBottomInset();
  const today = useToday();
  const guardTap = useDoubleTapGuard();
  const [position, setPosition] = useState(0);
  const partyId = partyIds[position] ?? '';
  const query = useBookQuery(
    async tx => {
      const [party, settings, atMs, bills] = await Promise.all([
        getPartySummary(tx, partyId),
        getSettings(tx),
        remindedAtMs(partyId).get(tx),
        openBillsPage(tx, partyId, { limit: REMINDER_BILL_COUNT }),
      ]);
      return party && { party, settings, atMs, openBills: bills.lines };
    },
    [partyId],
  );
  if (query.status === 'loading') return null;

  const { party, settings, atMs, openBills = [] } = query.data ?? {};
  const inTurn = partyIds.length > 1;
  const next = (): void =>
    position + 1 < partyIds.length ? setPosition(position + 1) : onClose();
  return (
    <GestureHandlerRootView style={styles.area}>
      <BottomSheet
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableContentPanningGesture={false}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomInset }}
        >
          <SheetTitle
            title={
              party
                ? t('reminder.title', { name: party.name })
                : t('reminder.remind')
            }
            onClose={onClose}
          />
          <View style={styles.content}>
            <Text variant="detail" tone="secondary">
              {[
                inTurn &&
                  t('reminder.position', {
                    position: position + 1,
                    total: partyIds.length,
                  }),
                party?.phone,
                remindedWords(t, atMs, today),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <QueryState query={query} />
            {party &&
              (owesUs(party) ? (
                <ReminderForm
                  key={party.id}
                  party={party}
                  openBills={openBills}
                  usual={
                    settings ?? {
                      reminderLanguage: languageFor(i18n.language),
                      reminderTone: 'gentle',
                    }
                  }
                  guardTap={guardTap}
                  onOpened={next}
                />
              ) : (
                <Notice message={t('dues.nothingOwed')} />
              ))}
            {inTurn && (
              <Button
                look="link"
                label={t('reminder.skip')}
                onPress={() => guardTap(next)}
              />
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
});
