import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloudStore } from '../../store/cloud/state';
import { DismissibleNotice } from '../../components/DismissibleNotice';
import { useStanding } from './useStanding';

/** Says on Home that Premium is about to end, or has. */
export function PlanNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const standing = useStanding();
  const triedAtMs = useCloudStore(state => state.triedAtMs);
  if (!standing) return null;
  const { kind, expiresAtMs, sentence } = standing;
  const renewalExpected = kind === 'lapsed' && triedAtMs < expiresAtMs;
  if (kind === 'renewing' || kind === 'cancelled' || renewalExpected)
    return null;
  return (
    <DismissibleNotice
      topic="plan"
      news={`${kind} ${expiresAtMs}`}
      kind="warning"
      message={sentence}
      action={{ label: t('plans.seePlans'), onPress: () => navigate('Plans') }}
    />
  );
}
