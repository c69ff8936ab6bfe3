import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The app's services: see services/runtime.js. */
export default function useRuntime() {
  return useContext(RuntimeContext);
}
