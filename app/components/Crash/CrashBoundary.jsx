import { ErrorBoundary } from 'react-error-boundary';

import { crashReporter } from '../../services/crash/crashReporter';
import CrashScreen from './CrashScreen';

/** Reports an error thrown while rendering, and offers to start its children afresh. It needs no provider. */
export default function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={crashReporter.record}>
      {children}
    </ErrorBoundary>
  );
}
