import FailedRead from './FailedRead';
import LoadingRows from './LoadingRows';

/**
 * A `useRemote` read's three states: calls `children(data)` once there is data. The last data stays up through a
 * failed refresh, unless access to it was taken away.
 */
export default function Loaded({ query, bare, children }) {
  const { data, error, refetch } = query;
  if (data !== undefined && error?.status !== 403) return children(data);
  return error ? <FailedRead error={error} onRetry={refetch} /> : <LoadingRows bare={bare} />;
}
