import { type ComponentProps, type ReactNode, useState } from 'react';
import { StripFigure } from '../../components/Strip';
import type { AccountScope } from '../../database';
import { useTranslation } from '../../hooks/useTranslation';
import { ScopeSheet } from '../accounts/ScopeSheet';

interface Props extends Omit<ComponentProps<typeof StripFigure>, 'link'> {
  scope: AccountScope;
  onChange(scope: AccountScope): void;
}

/** A headline figure that opens the choice of the accounts that it covers. */
export function ScopeFigure({ scope, onChange, ...figure }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <StripFigure
        {...figure}
        link={{
          label: t('accounts.account'),
          icon: 'chevron-down',
          onPress: () => setOpen(true),
        }}
      />
      {isOpen && (
        <ScopeSheet
          scope={scope}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
