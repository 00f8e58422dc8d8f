import { memo, type ReactNode } from 'react';
import { Banner, type HomeNotice } from '../../components/Banner';
import { deviceValue } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useSignedOutNotice, useSignInOffer } from '../cloud/signInNotices';
import { usePlanNotice } from '../plans/usePlanNotice';

/** The last dismissed version of each topic. */
const dismissedVersions =
  deviceValue<Record<string, string>>('dismissedCloudNews');

/** Every notice that Home can show, the most urgent first. A hook returns undefined while it has nothing to say. */
function useHomeNotices(): (HomeNotice | undefined)[] {
  return [
    // The figures or the cloud copy are at risk.
    useSignedOutNotice(),
    // Something is waiting to be done.
    usePlanNotice(),
    // Offers.
    useSignInOffer(),
  ];
}

/** Shows the most urgent notice that has not been dismissed. It stays mounted while `hidden`, so that its queries are not read again. */
export const HomeNoticeSlot = memo(function HomeNoticeSlot({
  hidden,
}: {
  hidden: boolean;
}): ReactNode {
  const write = useQuickWrite();
  const query = useBookQuery(tx => dismissedVersions.get(tx), []);
  const isDismissed = ({ dismissal }: HomeNotice): boolean =>
    dismissal !== undefined &&
    query.data?.[dismissal.topic] === dismissal.version;
  const notice = useHomeNotices().find(each => each && !isDismissed(each));
  if (hidden || !notice || query.status === 'loading') return null;

  const { dismissal, ...content } = notice;
  const dismiss =
    dismissal &&
    (() =>
      write(tx =>
        dismissedVersions.set(tx, {
          ...query.data,
          [dismissal.topic]: dismissal.version,
        }),
      ));
  return <Banner {...content} onDismiss={dismiss} />;
});
