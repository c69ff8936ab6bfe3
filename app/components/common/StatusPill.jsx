import { statusLook } from '../../constants/statuses';
import Pill from './Pill';

/** A state in its own word, tone and icon. `kind` and `value` are keys of STATUS_LOOKS. */
export default function StatusPill({ kind, value, ...props }) {
  return <Pill {...statusLook(kind, value)} {...props} />;
}
