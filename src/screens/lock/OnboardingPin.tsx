import type { ReactNode } from 'react';

export function OnboardingPin(): ReactNode {
  return null;
}
