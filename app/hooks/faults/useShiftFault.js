import { useReportForms } from './useReportFault';
import useRuntime from '../common/useRuntime';

/** The half-typed fault of a shift, for the screen that ends it. */
export default function useShiftFault(shiftId) {
  const { faults } = useRuntime();
  const { formOfShift, reopen } = useReportForms();
  const key = formOfShift(shiftId)?.key;
  return {
    isPutAside: Boolean(key),
    open: () => reopen(key),
    discard: () => key && faults.discard(key),
  };
}
