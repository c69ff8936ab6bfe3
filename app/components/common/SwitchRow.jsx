import ListRow from './ListRow';
import SwitchMark from './SwitchMark';

/** A ListRow that is a switch all over, so that it needs no aim. */
export default function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark value={value} />}
    />
  );
}
