import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Picture } from '../../components/papers/Picture';
import { usePictureShare } from '../../components/papers/usePictureShare';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import { useLogoUri } from '../../hooks/useLogoUri';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { createBusinessCard } from '../../reports/businessCard';
import { BusinessCard } from './BusinessCard';

export function BusinessCardScreen({
  navigation,
}: ScreenProps<'BusinessCard'>): ReactNode {
  const { t } = useTranslation();
  const { pdf, sharing } = useServices();
  const business = useBusiness();
  const logoUri = useLogoUri();
  const pdfAction = useAction(t('common.shareFailed'));
  const pictureAction = useAction(t('common.shareFailed'));
  const { pictureRef, sharePicture } = usePictureShare([
    t('receipt.card.title'),
    business.name,
  ]);

  const editProfile = (): void => navigation.navigate('BusinessProfile');
  const sharePdf = async (): Promise<void> => {
    const job = await createBusinessCard(t, business, logoUri);
    await sharing.shareFile(await pdf.print(job));
  };

  return (
    <Screen
      title={t('receipt.card.title')}
      body="rows"
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('receipt.card.edit')}
          onPress={editProfile}
        />
      }
      footer={
        <>
          <Notice
            kind="error"
            message={pdfAction.error ?? pictureAction.error}
          />
          <Button
            look="outline"
            icon="file-document-outline"
            label={t('receipt.card.sharePdf')}
            busy={pdfAction.busy}
            onPress={() => pdfAction.run(sharePdf)}
          />
          <Button
            icon="share-variant"
            label={t('receipt.share')}
            busy={pictureAction.busy}
            onPress={() => pictureAction.run(sharePicture)}
          />
        </>
      }
    >
      <Picture ref={pictureRef} testID="businessCard">
        <BusinessCard hasLogo={Boolean(logoUri)} />
      </Picture>
      <Text variant="detail" tone="secondary" centered style={styles.help}>
        {t('receipt.card.printHelp')}
      </Text>
      <Notice
        inset
        message={!business.phone && !business.address && t('receipt.card.bare')}
        action={{ label: t('settings.profile'), onPress: editProfile }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
