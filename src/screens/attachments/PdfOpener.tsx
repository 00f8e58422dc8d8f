import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PDF_MIME } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

/** Stands for a PDF in the viewer, and hands it to the phone's PDF reader. */
export function PdfOpener({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const action = useAction(t('attachments.pdfNotOpened'));
  const [hasNoReader, setHasNoReader] = useState(false);
  const openPdf = async (): Promise<void> =>
    setHasNoReader(!(await documents.view({ uri, mime: PDF_MIME })));
  return (
    <>
      <EmptyState
        icon="file-pdf-box"
        title={t('attachments.pdfTitle')}
        action={{
          label: t('attachments.openPdf'),
          onPress: () => action.run(openPdf),
        }}
      />
      <Notice
        inset
        kind="error"
        message={action.error ?? (hasNoReader && t('attachments.noPdfReader'))}
      />
    </>
  );
}
