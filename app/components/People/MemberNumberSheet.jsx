import MobileField from './MobileField';
import useCompanyTime from '../../hooks/common/useCompanyTime';
import { useMemberNumber } from '../../hooks/setup/usePeople';
import { Button, FormFailure, Notice, Sheet } from '../common';

export default function MemberNumberSheet({ member, onClose }) {
  const { form, sheet } = useMemberNumber(member, onClose);
  const { dateTime } = useCompanyTime();
  const earlier = (member.number_changes ?? []).map(
    ({ changed_at, by_name, old_ending, new_ending }) =>
      `${dateTime(changed_at)}: …${old_ending} to …${new_ending}, by ${by_name}`,
  );
  return (
    <Sheet
      title={`New number for ${member.name}`}
      subtitle="Their devices are signed out, and whoever has the new number can sign in as them."
      {...sheet}
    >
      <MobileField form={form} label="New number" onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label="Save number" busy={form.isSubmitting} onPress={form.submit} />
      {earlier.length > 0 && <Notice tone="neutral" title="Earlier changes" message={earlier.join('\n')} />}
    </Sheet>
  );
}
