import { lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';
import { upiIdOf, upiPayLink } from '../../domain/money/upi';
import { useBusiness } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  size: number;
  /** With none, the payer types the amount. */
  amountMinor?: number;
}

const QrCode = lazy(() => import('react-native-qrcode-svg'));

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
      <Suspense>
        <QrCode
          value={upiPayLink(upiId, business.name, amountMinor)}
          size={size}
        />
      </Suspense>
    </View>
  );
}
