import { localDate, SECOND } from '@prestart/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import useRuntime from './useRuntime';
import { selectMe } from '../../redux/sessionSlice';
import { companyTime } from '../../utils/companyTime';

const NO_COMPANY = { timezone: 'UTC', utc_offsets: [{ from: '', minutes: 0 }] };

const listeners = new Set();
let timer;

/** One timer for every row on screen. */
function onTick(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), 5 * SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const useCompany = () => useSelector((state) => selectMe(state)?.company ?? NO_COMPANY);

/** The company's date, as YYYY-MM-DD. It turns over at the company's midnight. */
export function useToday() {
  const { clock } = useRuntime();
  const { utc_offsets } = useCompany();
  return useSyncExternalStore(onTick, () => localDate(utc_offsets, clock.now()));
}

/** `{time, day, dateTime, date, zoneLabel}`: formatters in the company's time zone. They are renewed at its midnight. */
export default function useCompanyTime() {
  const company = useCompany();
  const today = useToday();
  return useMemo(() => companyTime(company, today), [company, today]);
}

/** Formats a moment as "Today, 04:30", or with `timeOnly` as "04:30" for a row under its day's heading. */
export function useWhen(timeOnly) {
  const { day, time } = useCompanyTime();
  return timeOnly ? time : (at) => `${day(at)}, ${time(at)}`;
}
