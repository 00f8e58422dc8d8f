import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { Action } from '../hooks/useAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface Props {
  /** Whether leaving now would lose something typed. */
  unsaved: boolean;
  /** The form's action. Leaving from inside its job follows a save, and asks nothing. */
  action: Pick<Action, 'isRunning'>;
  onDiscard?: () => void;
}

/** Asks before Back, a swipe or Android's button leaves a form with unsaved input. */
export function DiscardGuard({ unsaved, action, onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useLeaveGuard(unsaved, leaveAction =>
    action.isRunning()
      ? navigation.dispatch(leaveAction)
      : setLeaving(leaveAction),
  );
  if (!leaving) return null;
  const stay = (): void => setLeaving(undefined);
  const leave = (): void => {
    onDiscard?.();
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onClose={stay}
    >
      <ButtonRow>
        <Button
          look="outline"
          label={t('common.discard.confirm')}
          onPress={leave}
        />
        <Button label={t('common.discard.cancel')} onPress={stay} />
      </ButtonRow>
    </Dialog>
  );
}
