/** A phone never empties an app's storage by itself; see the web twin. */
export default function useLastingStorage() {}
