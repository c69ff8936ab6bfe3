import useCompanyForm from '../../hooks/account/useCompanyForm';
import { Button, FormFailure, Sheet, TextField } from '../common';
import TimeZoneField from '../Company/TimeZoneField';

export default function CompanySheet({ company, onClose }) {
  const { form, sheet, timeZones } = useCompanyForm(company, onClose);
  return (
    <Sheet title="Edit company" subtitle="Past records keep the name that they were made under." {...sheet}>
      <TextField form={form} name="name" label="Company name" autoCapitalize="words" />
      <TimeZoneField form={form} zones={timeZones} />
      <FormFailure form={form} />
      <Button label="Save company" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
