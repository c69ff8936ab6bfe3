import { WORDS } from '@prestart/domain';

import { Loaded, NothingHere, Panel } from '../common';
import TimelineRow from '../RecordLists/TimelineRow';

export default function RecentRecords({ query, entries }) {
  return (
    <Panel rows title="Recent records" icon="time-outline">
      {entries.map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <Loaded bare query={query}>
          {() => <NothingHere icon="truck" title={WORDS.noShifts} message="Start a pre-start to begin your first." />}
        </Loaded>
      )}
    </Panel>
  );
}
