import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SheetTitle } from '../../components/Sheet';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { owesUs } from '../../domain/messages/reminders';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';
import { readReminder } from './readReminder';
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
  const { t } = useTranslation();
  const { money } = useMoney();
  const bottomInset = useBottomInset();
  const today = useToday();
  const guardTap = useDoubleTapGuard();
  const [position, setPosition] = useState(0);
  const partyId = partyIds[position] ?? '';
  const query = useBookQuery(tx => readReminder(tx, partyId), [partyId]);
  if (query.status === 'loading') return null;

  const reminder = query.data;
  const party = reminder?.party;
  const isRun = partyIds.length > 1;
  const showNext = (): void =>
    position + 1 < partyIds.length ? setPosition(position + 1) : onClose();
  const skipButton = isRun && (
    <Button
      look="outline"
      label={t('reminder.skip')}
      onPress={() => guardTap(showNext)}
    />
  );
  const positionText =
    isRun &&
    t('reminder.position', { position: position + 1, total: partyIds.length });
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
          {reminder && owesUs(reminder.party) ? (
            <>
              <Strip>
                <StripFigure
                  label={remindedWords(t, reminder.lastOpenedAtMs, today)}
                  figure={money(reminder.party.balanceMinor)}
                >
                  {positionText && <Text variant="label">{positionText}</Text>}
                  <Text variant="detail" tone="secondary">
                    {reminder.party.phone}
                  </Text>
                </StripFigure>
              </Strip>
              <View style={styles.content}>
                <ReminderForm
                  key={reminder.party.id}
                  reminder={reminder}
                  guardTap={guardTap}
                  skipButton={skipButton}
                  onOpened={showNext}
                />
              </View>
            </>
          ) : (
            <View style={styles.content}>
              <QueryState query={query} />
              <Notice message={reminder && t('dues.nothingOwed')} />
              {skipButton}
            </View>
          )}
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
    paddingVertical: spacing.medium,
  },
});
