import type { ReactNode } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ButtonsProps {
  confirmLabel: string;
  /** Makes the confirm button red. */
  isDestructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onConfirm(): void;
  onClose(): void;
}

interface Props extends ButtonsProps {
  title: string;
  message?: string;
  /** Rendered between `message` and the buttons. */
  children?: ReactNode;
}

export function ConfirmButtons({
  confirmLabel,
  isDestructive,
  busy,
  disabled,
  onConfirm,
  onClose,
}: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
      <Button
        look={isDestructive ? 'out' : 'primary'}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}

/** A question with Cancel and one confirm button. */
export function ConfirmDialog({
  title,
  message,
  children,
  ...buttonProps
}: Props): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={buttonProps.onClose}>
      {children}
      <ConfirmButtons {...buttonProps} />
    </Dialog>
  );
}
