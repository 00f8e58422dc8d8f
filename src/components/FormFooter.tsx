import type { ReactNode } from 'react';
import type { Action } from '../hooks/useAction';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface Props {
  action: Action;
  /** Defaults to "Save". */
  label?: string;
  icon?: IconName;
  /** The job that `action` runs. */
  onSubmit(): Promise<unknown>;
}

/** A screen's main button, with the error of its `action` above it. */
export function FormFooter({
  action,
  label,
  icon,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice kind="error" message={action.error} />
      <Button
        icon={icon}
        label={label ?? t('common.save')}
        busy={action.busy}
        onPress={() => action.run(onSubmit)}
      />
    </>
  );
}
