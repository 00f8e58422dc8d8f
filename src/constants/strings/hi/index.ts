import { about } from './about';
import { accounts } from './accounts';
import { attachments } from './attachments';
import { backup } from './backup';
import { backupFile } from './backupFile';
import { bills } from './bills';
import { bin } from './bin';
import { cashbook } from './cashbook';
import { check } from './check';
import { cloud } from './cloud';
import { comingUp } from './comingUp';
import { common } from './common';
import { daybook } from './daybook';
import { dues } from './dues';
import { entry } from './entry';
import { expenses } from './expenses';
import { helper } from './helper';
import { home } from './home';
import { importBook } from './importBook';
import { lock } from './lock';
import { merge } from './merge';
import { messages } from './messages';
import { monthlyBills } from './monthlyBills';
import { onboarding } from './onboarding';
import { papers } from './papers';
import { party } from './party';
import { plans } from './plans';
import { problems } from './problems';
import { receipt } from './receipt';
import { reminder } from './reminder';
import { repeats } from './repeats';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';
import { upi } from './upi';
import { wording } from './wording';

export const hi = {
  about,
  accounts,
  attachments,
  backup,
  backupFile,
  bills,
  bin,
  cashbook,
  check,
  cloud,
  comingUp,
  common,
  daybook,
  dues,
  entry,
  expenses,
  helper,
  home,
  importBook,
  lock,
  merge,
  messages,
  monthlyBills,
  onboarding,
  papers,
  party,
  plans,
  problems,
  receipt,
  reminder,
  repeats,
  reports,
  settings,
  sync,
  upi,
  wording,
};
