import { foldRoutineAlerts } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { useMarkRead } from './useAlertReads';
import { RESOURCE } from '../../constants/resources';
import { listAlerts } from '../../services/api/alerts.service';
import { showFailure } from '../../utils/toast';
import useCompanyTime from '../common/useCompanyTime';
import { useRemotePages } from '../common/useRemote';

/** The most ids that the server takes at once. */
const MOST_MARKED = 500;

/** The Alerts list, or one `group` of it. `rows` are alerts and folded runs; an open run is followed by its alerts. */
export default function useAlerts(group) {
  const query = useRemotePages([RESOURCE.alerts, group ?? 'all'], (api, cursor) => listAlerts(api, { cursor, group }));
  const { date } = useCompanyTime();
  const markRead = useMarkRead();
  const markAll = useMarkRead();
  /** One alert of each open run, since a run grows at both ends. */
  const [opened, setOpened] = useState([]);

  const rows = useMemo(() => {
    return foldRoutineAlerts(query.items, date).flatMap((row) => {
      const isOpen = row.run?.some(({ id }) => opened.includes(id));
      return isOpen ? [{ ...row, isOpen }, ...row.run] : [row];
    });
  }, [query.items, date, opened]);

  function toggleRun({ run, isOpen }) {
    const others = opened.filter((id) => !run.some((alert) => alert.id === id));
    setOpened(isOpen ? others : [...others, run[0].id]);
    const ids = run.filter((alert) => !alert.read_at).map(({ id }) => id);
    if (!isOpen && ids.length > 0) markRead.mutate({ ids: ids.slice(0, MOST_MARKED) });
  }

  const [first] = query.data?.pages ?? [];
  return {
    query,
    rows,
    toggleRun,
    unread: (group ? first?.group_unread_count : first?.unread_count) ?? 0,
    markingAll: markAll.isPending,
    markAllRead: () => markAll.mutate({ all: true, group, through_seq: first.last_seq }, { onError: showFailure }),
  };
}
