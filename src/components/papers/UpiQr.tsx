import type { ReactNode } from 'react';
import { View } from 'react-native';
import { upiIdOf, upiPayLink } from '../../domain/money/upi';
import { useBusiness } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { QrCode } from './QrCode';

interface Props {
  size: number;
  /** With none, the payer types the amount. */
  amountMinor?: number;
}

/** The QR to pay the shop by, or nothing if it has no UPI id. */
export function UpiQr({ size, amountMinor }: Props): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const upiId = upiIdOf(business);
  if (!upiId) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('party.upiQr')}
      style={{ width: size, height: size }}
    >
      <QrCode
        text={upiPayLink(upiId, business.name, amountMinor)}
        size={size}
      />
    </View>
  );
}
