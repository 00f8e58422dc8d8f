import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { businessCard } from '../../reports/businessCard';

export function BusinessCardRow(): ReactNode {
  const { t } = useTranslation();
  const { pdf, sharing } = useServices();
  const business = useBusiness();
  const action = useAction(t('common.shareFailed'));
  const about = business.phone || business.address ? 'share' : 'bare';

  const share = async (): Promise<void> =>
    sharing.shareFile(await pdf.print(businessCard(t, business)));
  return (
    <>
      <ListRow
        icon="card-account-details-outline"
        title={t('receipt.card.title')}
        details={[t(`receipt.card.${action.busy ? 'making' : about}`)]}
        trailingIcon="share-variant"
        onPress={() => action.run(share)}
      />
      <Notice inset kind="error" message={action.error} />
    </>
  );
}
