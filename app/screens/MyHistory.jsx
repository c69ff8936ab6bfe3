import { PRESTART_STATUSES, SHIFT_STATUSES, WORDS } from '@prestart/domain';

import { FilterRow, NothingHere, Page } from '../components/common';
import PagedList from '../components/common/PagedList';
import PrestartRow from '../components/RecordLists/PrestartRow';
import TimelineRow from '../components/RecordLists/TimelineRow';
import { statusOptions } from '../constants/statuses';
import useMyHistory from '../hooks/records/useMyHistory';

const FILTERS = [
  { value: null, label: 'All' },
  ...statusOptions('prestart', PRESTART_STATUSES),
  ...statusOptions('shift', SHIFT_STATUSES),
];

export default function MyHistory() {
  const { status, setStatus, rows, query, resume, dayOf } = useMyHistory();
  const empty = status
    ? { title: 'No records with that status', action: { label: 'Show all', onPress: () => setStatus(null) } }
    : { title: WORDS.noShifts, message: 'Your pre-starts and shifts will be listed here.' };
  return (
    <Page
      title="My history"
      scroll={false}
      header={<FilterRow label="Status" options={FILTERS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={query}
        items={rows}
        groupOf={dayOf}
        renderRow={(row) =>
          row.kind === 'draft' ? (
            <PrestartRow timeOnly draft={row.record} onPress={resume} />
          ) : (
            <TimelineRow timeOnly entry={row} />
          )
        }
        empty={<NothingHere icon="time-outline" {...empty} />}
      />
    </Page>
  );
}
