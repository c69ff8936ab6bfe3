import useCompanyTime from './useCompanyTime';

/** Formats a moment as "Today, 04:30", or with `timeOnly` as "04:30" for a row under its day's heading. */
export default function useWhen(timeOnly) {
  const { day, time } = useCompanyTime();
  return timeOnly ? time : (at) => `${day(at)}, ${time(at)}`;
}
