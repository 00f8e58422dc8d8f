import type { ReactNode } from 'react';
import { z } from 'zod';
import { Banner, type HomeNotice } from '../../components/Banner';
import { defineDeviceSetting } from '../../database/deviceStore';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useBackupFileOffer } from '../backupFile/useBackupFileOffer';
import { useDamageNotice } from '../check/useDamageNotice';
import { useSignedOutNotice, useSignInOffer } from '../cloud/signInNotices';
import { useFutureEntriesNotice } from '../futureEntries/useFutureEntriesNotice';
import { usePaymentNotice } from '../plans/usePaymentNotice';
import { usePlanNotice } from '../plans/usePlanNotice';
import { useRoundNotice } from '../repeats/useRoundNotice';
import { useQuestionNotice, useUpdateNotice } from '../sync/syncNotices';

/** The last dismissed version of each topic. */
const dismissedVersions = defineDeviceSetting('dismissedCloudNews', () =>
  z.record(z.string(), z.string()),
);

/** Every notice that Home can show, the most urgent first. A hook returns undefined while it has nothing to say. */
function useHomeNotices(): (HomeNotice | undefined)[] {
  return [
    // The figures or the cloud copy are at risk.
    useDamageNotice(),
    useUpdateNotice(),
    useQuestionNotice(),
    useFutureEntriesNotice(),
    useSignedOutNotice(),
    usePaymentNotice(),
    // Something is waiting to be done.
    useRoundNotice(),
    usePlanNotice(),
    // Offers.
    useBackupFileOffer(),
    useSignInOffer(),
  ];
}

/** Returns the banner of the most urgent notice that has not been dismissed. */
export function useHomeBanner(): ReactNode {
  const {
    value: versions,
    isLoaded,
    save,
  } = useDeviceSetting(dismissedVersions);
  const isDismissed = ({ dismissal }: HomeNotice): boolean =>
    dismissal !== undefined &&
    versions?.[dismissal.topic] === dismissal.version;
  const notice = useHomeNotices().find(each => each && !isDismissed(each));
  if (!notice || !isLoaded) return null;

  const { dismissal, ...content } = notice;
  const dismiss =
    dismissal &&
    (() => save({ ...versions, [dismissal.topic]: dismissal.version }));
  return <Banner {...content} onDismiss={dismiss} />;
}
