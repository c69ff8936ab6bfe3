import { shallowEqual, useSelector } from 'react-redux';

import { isUnsentCritical } from '../../utils/isUnsent';

function selectRegistrations({ localRecords }) {
  const faults = Object.values(localRecords.defects).filter(isUnsentCritical);
  return [...new Set(faults.map((fault) => fault.registration))];
}

/** The registrations of the vehicles that anyone on this phone found unfit, of which the office has not heard. */
export default function useUnsentCriticals() {
  return useSelector(selectRegistrations, shallowEqual);
}
