import { LIMITS, requiredLine } from '@prestart/domain';
import { object } from 'yup';

import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useActiveShift from '../shifts/useActiveShift';

/** Deletes the account, after saying what goes and what stays. A refusal stays up until it has been read. */
export default function useAccountDeletion() {
  const { session } = useRuntime();
  const { shift } = useActiveShift();
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `${shift ? 'Your shift ends now, with no end reading. ' : ''}Your phone number is erased from every company, and all your devices are signed out. Pre-starts, faults and shifts stay in company records under your name. This cannot be undone.`,
      confirmLabel: 'Delete my account',
      destructive: true,
    });
    if (!agreed) return;
    try {
      await session.deleteAccount();
      showToast({ title: 'Account deleted' });
    } catch ({ message }) {
      await confirm({ title: 'Your account was not deleted', message, confirmLabel: 'OK', cancelLabel: null });
    }
  };
}

const companyNameSchema = object({ name: requiredLine('Company name', LIMITS.name) });

/** The form in which an owner types the company's name to delete it. */
export function useCompanyDeletion(company) {
  const { session } = useRuntime();
  return useForm({
    initialValues: { name: '' },
    schema: companyNameSchema,
    async onSubmit({ name }) {
      await session.deleteCompany(name);
      showToast({ title: `${company.name} deleted` });
    },
  });
}
