import { SEVERITY_LABELS, stepTitle } from '@prestart/domain';

import { excerpt } from '../../utils/excerpt';
import { AppText, Button, FormFailure, Notice, Sheet, Stack, TextField } from '../common';
import PhotoField from '../FaultReport/PhotoField';

function Changes({ changes, onAccept }) {
  return (
    <Notice tone="error" title="This fault has changed" message="Read what is new before you decide.">
      {changes.map((step) => (
        <Stack key={step.id} gap="xs">
          <AppText variant="strong">{`${stepTitle(step)} · ${step.who}`}</AppText>
          <AppText selectable>{step.note}</AppText>
        </Stack>
      ))}
      <Button small kind="outline" label="I have read this" onPress={onAccept} />
    </Notice>
  );
}

/**
 * The frame of an admin's note or decision; `sheet` is from useDecisionSheet. Children go above the required `field`,
 * and `extras` below it. If the fault changes or is resolved meanwhile, it says so by the button and keeps what was
 * typed.
 */
export default function DecisionSheet({
  defect,
  sheet,
  title,
  field,
  extras,
  withPhotos,
  submitLabel,
  disabled,
  children,
}) {
  const { form, resolvedByOther, changes } = sheet;
  const isBarred = resolvedByOther || changes.length > 0 || disabled;
  const subtitle = `${SEVERITY_LABELS[defect.severity]}: ${excerpt(defect.worst_description)}`;
  return (
    <Sheet open={sheet.isOpen} title={title} subtitle={subtitle} onClose={sheet.close}>
      {children}
      <TextField multiline form={form} {...field} />
      {extras}
      {withPhotos && <PhotoField {...sheet.photos} />}
      {resolvedByOther && (
        <Notice
          tone="warning"
          title={`${defect.resolved_by_name} has already resolved it`}
          message={defect.resolution_note}
        />
      )}
      {changes.length > 0 && <Changes changes={changes} onAccept={sheet.acceptChanges} />}
      {!isBarred && <FormFailure form={form} />}
      <Button label={submitLabel} busy={form.isSubmitting} disabled={isBarred} onPress={form.submit} />
    </Sheet>
  );
}
