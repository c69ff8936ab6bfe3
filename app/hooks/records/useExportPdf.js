import { useState } from 'react';

import { crashReporter } from '../../services/crash/crashReporter';
import { deliverPdf } from '../../services/pdf/deliverPdf';
import { prestartReport } from '../../services/pdf/prestartReport';
import { thumbnailsOf } from '../../services/pdf/thumbnails';
import { showToast } from '../../utils/toast';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/** `exportPdf(prestart)` shares a pre-start in the API's detail shape, sent or not. It shows its own failure. */
export default function useExportPdf() {
  const runtime = useRuntime();
  const { company } = useSession();
  const [isExporting, setExporting] = useState(false);

  async function exportPdf(prestart) {
    setExporting(true);
    try {
      const photos = await thumbnailsOf(prestart.defects, runtime.photos);
      await deliverPdf(prestartReport(prestart, { company, photos }));
    } catch (error) {
      crashReporter.record(error);
      showToast({ tone: 'error', title: "The PDF couldn't be made", message: 'Check for free space, and try again.' });
    } finally {
      setExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
