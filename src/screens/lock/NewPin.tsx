import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';
import { ChoosePin } from './ChoosePin';

/** Sets the owner's PIN, after which LockGate shows its recovery code. Only for someone who has proved to be the owner. */
export function NewPin({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { status, setPin, removePin } = useLock();
  const action = useAction(t('lock.notSet'));
  const hasFailed = Boolean(action.error) && !action.errorAt('pin');
  return (
    <ChoosePin
      title={t('lock.choose')}
      action={action}
      onChosen={pin => setPin(pin).then(() => onDone())}
    >
      {/* Otherwise a broken keychain would keep the owner out for good. */}
      {hasFailed && status === 'locked' && (
        <Button
          look="link"
          label={t('lock.goWithout')}
          onPress={() => action.run(() => removePin().then(onDone))}
        />
      )}
    </ChoosePin>
  );
}
