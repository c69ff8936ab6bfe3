import { useReportForms } from './useReportFault';
import { SHIFT_FORM } from '../../redux/draftsSlice';
import useRuntime from '../common/useRuntime';

/** The half-typed fault of a shift, for the screen that ends it. */
export default function useShiftFault() {
  const { faults } = useRuntime();
  const { putAside, reopen } = useReportForms();
  return {
    isPutAside: putAside.some(({ key }) => key === SHIFT_FORM),
    open: () => reopen(SHIFT_FORM),
    discard: () => faults.discard(SHIFT_FORM),
  };
}
