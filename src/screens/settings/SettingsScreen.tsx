import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { MenuRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { BIN_DAYS } from '../../domain/records/bin';
import { useTranslation } from '../../hooks/useTranslation';
import { AboutSettingsRow } from '../about/AboutSettingsRow';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { BackupFileRow } from '../backupFile/BackupFileRows';
import { CloudSettingsRows } from '../cloud/CloudSettingsRows';
import { MorningNotificationRows } from '../comingUp/MorningNotificationRows';
import { ImportRow } from '../import/ImportLinks';
import { LockSettingsRows } from '../lock/LockSettingsRows';
import { YearStartRow } from '../reports/YearStartRow';
import { SyncSettingsRow } from '../sync/SyncSettingsRow';
import { LanguageSwitch } from './LanguageSwitch';
import { ProfileHeader } from './ProfileHeader';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('common.tabs.Settings')} body="rows">
      <ProfileHeader />
      <MenuRow
        icon="card-account-details-outline"
        title={t('receipt.card.title')}
        detail={t('receipt.card.about')}
        onPress={() => navigate('BusinessCard')}
      />
      <MenuRow
        icon="message-text-outline"
        title={t('wording.title')}
        detail={t('wording.about')}
        onPress={() => navigate('Wording')}
      />
      <Band title={t('settings.groups.book')} />
      <MenuRow
        icon="wallet-outline"
        title={t('settings.accounts')}
        detail={t('settings.accountsDetail')}
        onPress={() => navigate('Accounts')}
      />
      <MenuRow
        icon="tag-outline"
        title={t('settings.categories')}
        onPress={() => navigate('Categories')}
      />
      <YearStartRow />
      <ImportRow onPress={() => navigate('Import')} />
      <MenuRow
        icon="repeat"
        title={t('repeats.title')}
        detail={t('repeats.settingsDetail')}
        onPress={() => navigate('Repeats')}
      />
      <MenuRow
        icon="calendar-clock"
        title={t('comingUp.title')}
        detail={t('comingUp.settingsDetail')}
        onPress={() => navigate('ComingUp')}
      />
      <MenuRow
        icon="delete-outline"
        title={t('settings.bin')}
        detail={t('settings.binDetail', { days: BIN_DAYS })}
        onPress={() => navigate('Bin')}
      />
      <MenuRow
        icon="book-check-outline"
        title={t('check.title')}
        detail={t('check.settingsDetail')}
        onPress={() => navigate('CheckBook')}
      />
      <BackupFileRow />
      <Band title={t('settings.groups.cloud')} />
      <CloudSettingsRows />
      <SyncSettingsRow />
      <BackupSettingsRow />
      <Band title={t('settings.groups.privacy')} />
      <LockSettingsRows />
      <Band title={t('settings.language')} />
      <View style={styles.language}>
        <LanguageSwitch />
      </View>
      <Band title={t('settings.groups.app')} />
      <MorningNotificationRows />
      <AboutSettingsRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { padding: spacing.gutter },
});
