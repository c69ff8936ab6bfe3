import { createContext, use } from 'react';

export const ConfirmContext = createContext(null);

/**
 * `await confirm({title, message, confirmLabel, cancelLabel, destructive})` is true when the user agrees.
 * It stands in for Alert.alert, which does nothing on the web.
 */
export default function useConfirm() {
  return use(ConfirmContext);
}
