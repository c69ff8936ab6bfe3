import { useCallback, useMemo, useState } from 'react';

import useMyRecords from './useMyRecords';
import useOpenDraft from '../checklist/useOpenDraft';
import useCompanyTime from '../common/useCompanyTime';

/** The driver's timeline under one status filter (null for all), with the draft in its place among the records. */
export default function useMyHistory() {
  const [status, setStatus] = useState(null);
  const { entries, query } = useMyRecords(status);
  const { draft, resume } = useOpenDraft();
  const { day } = useCompanyTime();

  const rows = useMemo(() => {
    if (!draft || (status && status !== 'draft')) return entries;
    const row = { id: 'draft', kind: 'draft', at: Date.parse(draft.started_at), record: draft };
    return [row, ...entries].sort((a, b) => b.at - a.at);
  }, [draft, entries, status]);

  return { status, setStatus, rows, query, resume, dayOf: useCallback(({ at }) => day(at), [day]) };
}
