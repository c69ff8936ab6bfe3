import { useSelector } from 'react-redux';

import { selectActiveShift } from '../../redux/selectors';

/** `{shift}`: the member's shift that is under way, or null. It has the API's shape, with `sync` and `defects`. */
export default function useActiveShift() {
  return { shift: useSelector(selectActiveShift) };
}
