import { useState } from 'react';

import { crashReporter } from '../../services/crash/crashReporter';
import { deliverPdf } from '../../services/pdf/deliverPdf';
import { recordReport } from '../../services/pdf/recordReport';
import { thumbnailsOf } from '../../services/pdf/thumbnails';
import { photosIn } from '../../utils/recordModel/blocks';
import { showToast } from '../../utils/toast';
import useRuntime from '../common/useRuntime';

/** `exportPdf(model)` shares a model from utils/recordModel as a PDF. It shows its own failure. */
export default function useExportPdf() {
  const runtime = useRuntime();
  const [isExporting, setExporting] = useState(false);

  async function exportPdf(model) {
    setExporting(true);
    try {
      const photos = await thumbnailsOf(photosIn(model.blocks), runtime.photos);
      await deliverPdf(recordReport(model, photos));
    } catch (error) {
      crashReporter.record(error);
      showToast({ tone: 'error', title: "The PDF couldn't be made", message: 'Check for free space, and try again.' });
    } finally {
      setExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
