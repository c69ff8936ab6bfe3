import { useSelector } from 'react-redux';

import { selectLocalRecords } from '../redux/selectors';

/** `{prestarts, shifts, defects}` that this member made on this phone: all unsent ones, and those sent lately. */
export default function useLocalRecords() {
  return useSelector(selectLocalRecords);
}
