import { useSelector } from 'react-redux';

import { selectDrafts } from '../../redux/draftsSlice';

/**
 * Part of the member's `{draft, forms, openForm}` (see redux/draftsSlice.js). Pick the least that a component needs,
 * so that a tap draws only its own row.
 */
export default function useDraft(pick = (drafts) => drafts.draft, isEqual = undefined) {
  return useSelector((state) => pick(selectDrafts(state)), isEqual);
}
