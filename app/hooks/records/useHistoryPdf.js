import useExportPdf from './useExportPdf';
import { getVehicleHistory } from '../../services/api/transfers.service';
import { historyModel } from '../../utils/recordModel/history';
import { showFailure } from '../../utils/toast';
import useNow from '../common/useNow';
import useRemoteAction from '../common/useRemoteAction';
import useSession from '../common/useSession';

/** `exportHistory({from, to})` shares a vehicle's checks and faults on those dates as one PDF. */
export default function useHistoryPdf(vehicle) {
  const reader = { company: useSession().company, now: useNow() };
  const { exportPdf } = useExportPdf();
  const exporting = useRemoteAction(
    async (api, range) => exportPdf(historyModel(await getVehicleHistory(api, vehicle.id, range), range, reader)),
    { onError: showFailure },
  );
  return { exportHistory: exporting.mutate, isExporting: exporting.isPending };
}
