import { type ReactNode, useEffect, useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { MenuRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { getTimeOnDayMs } from '../../domain/calendar/days';
import { useAction } from '../../hooks/useAction';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClockTime } from '../../i18n/dayWords';
import { morningHourSetting } from '../../store/morningNotification';
import { useToday } from '../../store/today';

const HOURS = [4, 5, 6, 7, 8, 9, 10, 11];
const DEFAULT_HOUR = 8;

/** Explains a denied permission. It checks again on each return to the app, since Settings can grant or revoke it. */
function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { notifications, appState, links, crashes } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    const checkPermission = (): void =>
      void notifications.hasPermission().then(setHasPermission, crashes.report);
    checkPermission();
    return appState.onChange(checkPermission);
  }, [notifications, appState, crashes]);
  return (
    <Notice
      inset
      kind="warning"
      message={!hasPermission && t('comingUp.morning.denied')}
      action={{
        label: t('common.openSettings'),
        onPress: links.openAppSettings,
      }}
    />
  );
}

export function MorningNotificationRows(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const today = useToday();
  const action = useAction(t('comingUp.morning.failed'));
  const { value: hour, save } = useDeviceSetting(morningHourSetting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatHour = (value: number): string =>
    formatClockTime(t, getTimeOnDayMs(today, value));

  // It is switched on even if the permission is denied, so that granting it in Settings is the only step left.
  const switchOn = async (): Promise<void> => {
    await notifications.requestPermission();
    await save(DEFAULT_HOUR);
  };

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('comingUp.morning.title')}
        detail={t('comingUp.morning.detail')}
        value={hour !== undefined}
        onChange={isOn => (isOn ? action.run(switchOn) : save(undefined))}
      />
      <Notice inset kind="error" message={action.error} />
      {hour !== undefined && (
        <>
          <PermissionNotice />
          <MenuRow
            icon="clock-outline"
            title={t('comingUp.morning.time')}
            detail={formatHour(hour)}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && (
        <ChoiceSheet
          title={t('comingUp.morning.time')}
          choices={HOURS.map(value => ({ value, label: formatHour(value) }))}
          value={hour}
          onChoose={save}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
