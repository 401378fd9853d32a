import { createSummaryEmail, renderSummaryDocument } from '@/domain/summary/renderDocument';
import type { Summary } from '@/domain/summary/types';
import { useAction } from '@/features/shell/useAction';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/ui/Toast';

interface SummaryDelivery {
  emailSummary: () => Promise<void>;
  shareSummary: () => Promise<void>;
  isRunning: boolean;
}

/** Without a mail account, `emailSummary` opens the share sheet, which lists other mail apps. */
export function useSummaryDelivery(summary: Summary): SummaryDelivery {
  const { documents } = useServices();
  const showToast = useShowToast();

  async function deliverSummary(method: 'email' | 'share'): Promise<void> {
    if (method === 'email' && (await documents.canComposeEmail()))
      await documents.composeEmail(createSummaryEmail(summary));
    else await documents.sharePdf(renderSummaryDocument(summary));
  }

  const { run, isRunning } = useAction(deliverSummary, () =>
    showToast(
      'error',
      'We couldn’t prepare the PDF. Check that this phone has free space, then try again.',
    ),
  );
  return { emailSummary: () => run('email'), shareSummary: () => run('share'), isRunning };
}
