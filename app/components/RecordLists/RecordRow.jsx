import { ListRow } from '../common';
import Marks from './Marks';

/** A row whose spoken name holds all that it shows, so that two records of one vehicle can be told apart. */
export default function RecordRow({ noun, title, details, marks, ...props }) {
  const lines = details.filter(Boolean);
  const name = [title.startsWith(noun) ? title : `${noun} · ${title}`, ...lines, ...marks.map((mark) => mark.label)];
  return (
    <ListRow title={title} subtitle={lines.join(' · ')} aria-label={name.join(', ')} {...props}>
      <Marks marks={marks} />
    </ListRow>
  );
}
