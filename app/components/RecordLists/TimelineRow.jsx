import PrestartRow from './PrestartRow';
import ShiftRow from './ShiftRow';

/** One entry of `useMyRecords`. */
export default function TimelineRow({ entry: { kind, record }, timeOnly }) {
  if (kind === 'shift') return <ShiftRow hideDriver shift={record} timeOnly={timeOnly} />;
  return <PrestartRow hideDriver prestart={record} timeOnly={timeOnly} />;
}
