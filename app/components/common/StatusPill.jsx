import Pill from './Pill';
import { statusLook } from '../../constants/statuses';

/** A state in its own word, tone and icon. `kind` and `value` are keys of STATUS_LOOKS. */
export default function StatusPill({ kind, value, ...props }) {
  return <Pill {...statusLook(kind, value)} {...props} />;
}
