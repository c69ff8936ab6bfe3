import { shallowEqual } from 'react-redux';

import useDraft from './useDraft';
import { itemsOf } from '../../services/checklist/draftView';
import useRuntime from '../common/useRuntime';

/** The open form, if it is on one of the run's items. */
export default function useItemFaultSheet() {
  const { faults } = useRuntime();
  const open = useDraft(({ draft, forms, openForm }) => {
    const { answer_id, repeat_of } = forms[openForm] ?? {};
    return {
      formKey: openForm,
      repeatOf: repeat_of,
      item: answer_id && itemsOf(draft).find(({ id }) => id === answer_id),
    };
  }, shallowEqual);
  return { ...open, close: faults.setAside };
}
