import useExportPdf from './useExportPdf';
import { faultModel } from '../../utils/recordModel/history';
import useNow from '../common/useNow';
import useSession from '../common/useSession';

/** The props of the button that exports a fault. */
export default function useFaultPdf(defect) {
  const reader = { company: useSession().company, now: useNow() };
  const { exportPdf, isExporting } = useExportPdf();
  return { busy: isExporting, onPress: () => exportPdf(faultModel(defect, reader)) };
}
