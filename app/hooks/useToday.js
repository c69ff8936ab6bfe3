import useCompanyTime from './useCompanyTime';
import useNow from './useNow';

/** The company's date, as YYYY-MM-DD. It turns over at the company's midnight. */
export default function useToday() {
  return useCompanyTime().date(useNow());
}
