/** A phone has no tab to close or reload; see the web twin. */
export default function useUnloadWarning() {}
