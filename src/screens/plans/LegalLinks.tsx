import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useReleaseLinks } from '../about/useReleaseLinks';

/** The stores require these links wherever a subscription is sold. */
export function LegalLinks(): ReactNode {
  const links = useReleaseLinks(['terms', 'privacyPolicy']);
  if (links.length === 0) return null;
  return (
    <ButtonRow>
      {links.map(({ name, label, open }) => (
        <Button key={name} look="link" label={label} onPress={open} />
      ))}
    </ButtonRow>
  );
}
