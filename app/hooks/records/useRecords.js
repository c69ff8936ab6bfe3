import { useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import { listDefects } from '../../services/api/defects.service';
import { listPrestarts } from '../../services/api/prestarts.service';
import { listShifts } from '../../services/api/shifts.service';
import { countRecords, getCsvBytes } from '../../services/api/transfers.service';
import { deliverCsv } from '../../services/device/files';
import { showFailure } from '../../utils/toast';
import { useToday } from '../common/useCompanyTime';
import useRemote, { useRemotePages } from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';

const LOADERS = {
  [RESOURCE.shifts]: listShifts,
  [RESOURCE.prestarts]: listPrestarts,
  [RESOURCE.defects]: (api, filters) =>
    listDefects(api, { ...filters, order: filters.status === 'unresolved' ? 'worst' : 'newest' }),
};

/**
 * One of the three lists under its filters. The driver, vehicle and dates carry over from list to list.
 * @param {object} [params] a `list` and its filters from another screen, which replace those in use
 */
export default function useRecords(params) {
  const [view, setView] = useState({ list: RESOURCE.shifts, ...params });
  const [taken, setTaken] = useState(params);
  if (params && params !== taken) {
    setTaken(params);
    setView({ list: view.list, ...params });
  }

  const { list, ...chosen } = view;
  const filters = Object.fromEntries(Object.entries(chosen).filter(([, value]) => value));
  const change = (changes) => setView((before) => ({ ...before, ...changes }));
  return {
    list,
    filters,
    isFiltered: Object.keys(filters).length > 0,
    query: useRemotePages([list, filters], (api, cursor) => LOADERS[list](api, { ...filters, cursor })),
    change,
    showList: (next) => change({ list: next, status: null }),
    clear: () => setView({ list }),
  };
}

/** How many of a list's records match its filters, as `{count, more}` once known, and their export. */
export function useListExport(list, filters) {
  const name = `${list}_${useToday()}.csv`;
  const matches = useRemote([list, 'count', filters], (api) => countRecords(api, list, filters));
  const exporting = useRemoteAction(async (api) => deliverCsv(name, await getCsvBytes(api, list, filters)), {
    onError: showFailure,
  });
  return { matches: matches.data, exportCsv: () => exporting.mutate(), isExporting: exporting.isPending };
}
