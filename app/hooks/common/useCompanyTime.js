import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import useNow from './useNow';
import useRuntime from './useRuntime';
import { selectMe } from '../../redux/sessionSlice';
import { companyTime } from '../../utils/companyTime';

const NO_COMPANY = { timezone: 'UTC', utc_offsets: [{ from: '', minutes: 0 }] };

/** `{time, day, dateTime, date, zoneLabel}`: formatters in the company's time zone. */
export default function useCompanyTime() {
  const { clock } = useRuntime();
  const company = useSelector((state) => selectMe(state)?.company ?? NO_COMPANY);
  return useMemo(() => companyTime(company, clock.now), [company, clock]);
}

/** Formats a moment as "Today, 04:30", or with `timeOnly` as "04:30" for a row under its day's heading. */
export function useWhen(timeOnly) {
  const { day, time } = useCompanyTime();
  return timeOnly ? time : (at) => `${day(at)}, ${time(at)}`;
}

/** The company's date, as YYYY-MM-DD. It turns over at the company's midnight. */
export function useToday() {
  return useCompanyTime().date(useNow());
}
