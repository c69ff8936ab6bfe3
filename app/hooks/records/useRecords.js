import { useState } from 'react';

import { listDefects } from '../../services/api/defects.service';
import { listPrestarts } from '../../services/api/prestarts.service';
import { listShifts } from '../../services/api/shifts.service';
import useRemotePages from '../common/useRemotePages';

const LOADERS = {
  shifts: listShifts,
  prestarts: listPrestarts,
  defects: (api, filters) =>
    listDefects(api, { ...filters, order: filters.status === 'unresolved' ? 'worst' : 'newest' }),
};

/**
 * One of the three lists under its filters. The driver, vehicle and dates carry over from list to list.
 * @param {object} [params] a `list` and its filters from another screen, which replace those in use
 */
export default function useRecords(params) {
  const [view, setView] = useState({ list: 'shifts', ...params });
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
