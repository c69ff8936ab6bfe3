import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectMe } from '../redux/sessionSlice';
import { companyTime } from '../utils/companyTime';
import useRuntime from './useRuntime';

const NO_COMPANY = { timezone: 'UTC', utc_offsets: [{ from: '', minutes: 0 }] };

/** `{time, day, dateTime, date, zoneLabel}`: formatters in the company's time zone. */
export default function useCompanyTime() {
  const { clock } = useRuntime();
  const company = useSelector((state) => selectMe(state)?.company ?? NO_COMPANY);
  return useMemo(() => companyTime(company, clock.now), [company, clock]);
}
