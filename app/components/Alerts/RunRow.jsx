import useCompanyTime from '../../hooks/common/useCompanyTime';
import { counted } from '../../utils/counted';
import { Icon, ListRow } from '../common';

const VERBS = { shift_start: 'started', shift_end: 'ended' };

/** "38 shifts started, 2 ended". */
function titleOf(run) {
  const counts = Object.entries(VERBS)
    .map(([kind, verb]) => ({ verb, count: run.filter((alert) => alert.kind === kind).length }))
    .filter(({ count }) => count > 0);
  return counts.map(({ verb, count }, index) => `${index === 0 ? counted(count, 'shift') : count} ${verb}`).join(', ');
}

/** A run of starts and ends, latest first, as one row. With `isOpen` true or false, it unfolds in place. */
export default function RunRow({ run, isOpen, timeOnly, onPress }) {
  const { day, time } = useCompanyTime();
  const unread = run.filter((alert) => !alert.read_at).length;
  const span = [...new Set([run.at(-1), run[0]].map((alert) => time(alert.created_at)))].join(' to ');
  const title = titleOf(run);
  const details = [timeOnly ? span : `${day(run[0].created_at)}, ${span}`, unread > 0 && `${unread} new`].filter(
    Boolean,
  );
  const unfolds = isOpen !== undefined;
  return (
    <ListRow
      icon="layers-outline"
      title={title}
      titleColor="soft"
      subtitle={details.join(' · ')}
      aria-label={[title, ...details].join(', ')}
      aria-expanded={isOpen}
      chevron={!unfolds}
      trailing={unfolds && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
      onPress={onPress}
    />
  );
}
