import { lazy, type ReactNode, Suspense } from 'react';
import { Overlay } from '../../components/Overlay';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReminderSheetProps } from './ReminderSheet';

// The sheet brings the animation, gesture and phone-number libraries, which a launch can do without.
const ReminderSheet = lazy(() => import('./ReminderSheet'));

/** The reminder sheet, for one customer or for several in turn. */
export function Reminders(props: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay title={t('reminder.remind')} onClose={props.onClose}>
      <Suspense>
        <ReminderSheet {...props} />
      </Suspense>
    </Overlay>
  );
}
