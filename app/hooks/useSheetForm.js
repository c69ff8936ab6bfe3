import useConfirm from './useConfirm';
import useForm from './useForm';
import { DISCARD_QUESTION } from './useLeaveGuard';

/** `useForm` for a sheet. Spread `sheet` on the Sheet, which then asks before it drops what was typed. */
export default function useSheetForm({ onClose, ...options }) {
  const form = useForm(options);
  const confirm = useConfirm();
  const close = async () => {
    if (!form.dirty || (await confirm(DISCARD_QUESTION))) onClose();
  };
  return { form, sheet: { guarded: form.dirty, onClose: close } };
}
