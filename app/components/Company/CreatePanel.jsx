import { Button, FormFailure, Panel, TextField } from '../common';
import OwnNameField from './OwnNameField';
import TimeZoneField from './TimeZoneField';

export default function CreatePanel({ form, timeZones }) {
  return (
    <Panel icon="business-outline" tone="accent" title="Create a company" subtitle="You become its owner.">
      <TextField form={form} name="name" label="Company name" autoCapitalize="words" autoComplete="organization" />
      <OwnNameField form={form} />
      <TimeZoneField form={form} zones={timeZones} />
      <FormFailure form={form} />
      <Button label="Create company" busy={form.isSubmitting} onPress={form.submit} />
    </Panel>
  );
}
