import { countRecords, getCsvBytes } from '../../services/api/transfers.service';
import { deliverCsv } from '../../services/device/files';
import { showFailure } from '../../utils/toast';
import { useToday } from '../common/useCompanyTime';
import useRemote from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';

/** How many of a list's records match its filters, as `{count, more}` once known, and their export. */
export default function useListExport(list, filters) {
  const name = `${list}_${useToday()}.csv`;
  const matches = useRemote([list, 'count', filters], (api) => countRecords(api, list, filters));
  const exporting = useRemoteAction(async (api) => deliverCsv(name, await getCsvBytes(api, list, filters)), {
    onError: showFailure,
  });
  return { matches: matches.data, exportCsv: () => exporting.mutate(), isExporting: exporting.isPending };
}
