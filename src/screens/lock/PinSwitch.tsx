import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';

export function PinSwitch(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasPin, hasHelperPin, confirmPin, removePin } = useLock();
  const action = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  const change = async (on: boolean): Promise<void> => {
    if (!(await confirmPin())) return;
    if (on) navigate('SetPin');
    else if (hasHelperPin) setIsConfirming(true);
    else await action.run(removePin);
  };
  const removeBothPins = (): void => {
    closeDialog();
    void action.run(removePin);
  };
  return (
    <>
      <SwitchRow
        icon="lock-outline"
        title={t('lock.title')}
        detail={t('lock.about')}
        value={hasPin}
        onChange={change}
      />
      <Notice inset kind="error" message={action.error} />
      {isConfirming && (
        <ConfirmDialog
          title={t('helper.removeBoth')}
          message={t('helper.removeBothDetail')}
          isDestructive
          confirmLabel={t('helper.removeBothConfirm')}
          onConfirm={removeBothPins}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
