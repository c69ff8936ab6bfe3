import { ErrorBoundary } from 'react-error-boundary';

import CrashScreen from './CrashScreen';

/** Gives `onError` an error thrown while rendering, and offers to start its children afresh. It needs no provider. */
export default function CrashBoundary({ onError, children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={onError}>
      {children}
    </ErrorBoundary>
  );
}
