import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import type { PrintDocument } from '../../features/print/printDocument';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { applyTimeout } from '../../tasks/applyTimeout';

/** The iOS converter never settles if its web view fails. Android's has its own timeout of 30 seconds. */
const RENDER_TIMEOUT_MS = 40_000;

type Props = { buildDocument(): PrintDocument; variant?: 'primary' | 'secondary' };

/** Prints through the share sheet, or saves a PDF. The parent sets the gap between the buttons. */
export function PdfButtons({ buildDocument, variant = 'primary' }: Props) {
  const t = useTranslator();
  const showToast = useToast();
  const { fileExchange, pdfRenderer } = useRuntime().services;
  const { isBusy, hasFailed, trackOperation } = useOperationStatus();
  const renderPdf = () => applyTimeout(pdfRenderer.renderPdf(buildDocument()), RENDER_TIMEOUT_MS);

  async function sharePdf(): Promise<void> {
    await fileExchange.shareFile(await renderPdf());
  }

  async function savePdf(): Promise<void> {
    if (await fileExchange.saveFile(await renderPdf())) {
      showToast('common.pdf.saved');
    }
  }

  return (
    <>
      {hasFailed && <Notice isError message={t('common.pdf.failed')} />}
      <Button
        variant={variant}
        icon={Printer}
        label={t(isBusy ? 'common.pdf.busy' : 'common.pdf.share')}
        isBusy={isBusy}
        onPress={() => trackOperation(sharePdf())}
      />
      <Button
        variant="text"
        icon={Download}
        label={t('common.pdf.save')}
        isDisabled={isBusy}
        onPress={() => trackOperation(savePdf())}
      />
    </>
  );
}
