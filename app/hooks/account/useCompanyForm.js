import { companySchema } from '@prestart/domain';
import { useState } from 'react';

import { useTimeZones } from './useJoinOrCreate';
import { changeCompany } from '../../services/api/companies.service';
import useRuntime from '../common/useRuntime';
import useSheetForm from '../common/useSheetForm';

const schema = companySchema.pick(['name', 'timezone']);

/** An owner's correction of the company's name or time zone. Only what they changed is sent. */
export default function useCompanyForm({ id, name, timezone }, onClose) {
  const { api, refresh } = useRuntime();
  const [initialValues] = useState({ name, timezone });
  const sheetForm = useSheetForm({
    initialValues,
    schema,
    onClose,
    async onSubmit(values) {
      const changed = Object.entries(values).filter(([field, value]) => value !== initialValues[field]);
      await changeCompany(api, id, Object.fromEntries(changed));
      await refresh();
      onClose();
    },
  });
  return { ...sheetForm, timeZones: useTimeZones(timezone) };
}
