import { tourBackupFileScreens } from './backupFileTour';
import { tourCloudScreens } from './cloudTour';
import { tourHelperScreens } from './helperTour';
import { tourImportScreens } from './importTour';
import {
  tourCashScreens,
  tourEmptyScreens,
  tourEntryScreens,
  tourLedgerScreens,
  tourLockScreens,
  tourSearchScreens,
  tourSettingsScreens,
} from './localTours';
import { tourPaperScreens } from './paperTour';
import { tourRepeatScreens } from './repeatTour';
import { tourReportScreens } from './reportTour';

/** Together these visit every route in src/navigation/types.ts. Add each new screen to one. */
export const TOURS = Object.entries({
  empty: tourEmptyScreens,
  ledger: tourLedgerScreens,
  search: tourSearchScreens,
  entry: tourEntryScreens,
  cash: tourCashScreens,
  repeat: tourRepeatScreens,
  report: tourReportScreens,
  paper: tourPaperScreens,
  settings: tourSettingsScreens,
  import: tourImportScreens,
  backupFile: tourBackupFileScreens,
  lock: tourLockScreens,
  helper: tourHelperScreens,
  cloud: tourCloudScreens,
});
