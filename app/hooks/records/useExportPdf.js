import { useState } from 'react';

import { getVehicleHistory } from '../../services/api/transfers.service';
import { crashReporter } from '../../services/crash/crashReporter';
import { deliverPdf } from '../../services/pdf/deliverPdf';
import { recordReport } from '../../services/pdf/recordReport';
import { thumbnailsOf } from '../../services/pdf/thumbnails';
import { photosIn } from '../../utils/recordModel/blocks';
import { faultModel, historyModel } from '../../utils/recordModel/history';
import { showFailure, showToast } from '../../utils/toast';
import useNow from '../common/useNow';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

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

/** The props of the button that exports a fault. */
export function useFaultPdf(defect) {
  const reader = { company: useSession().company, now: useNow() };
  const { exportPdf, isExporting } = useExportPdf();
  return { busy: isExporting, onPress: () => exportPdf(faultModel(defect, reader)) };
}

/** `exportHistory({from, to})` shares a vehicle's checks and faults on those dates as one PDF. */
export function useHistoryPdf(vehicle) {
  const reader = { company: useSession().company, now: useNow() };
  const { exportPdf } = useExportPdf();
  const exporting = useRemoteAction(
    async (api, range) => exportPdf(historyModel(await getVehicleHistory(api, vehicle.id, range), range, reader)),
    { onError: showFailure },
  );
  return { exportHistory: exporting.mutate, isExporting: exporting.isPending };
}
