import { statusLook } from '../../constants/statuses';
import { counted } from '../../utils/counted';
import { AppText, Button, Notice, Stack, Touch } from '../common';
import FaultSummary from '../FaultReport/FaultSummary';
import Inset from '../FaultReport/Inset';
import UnsavedFault from '../FaultReport/UnsavedFault';

function SavedFault({ item, fault, onPress }) {
  const { label, tone } = statusLook('severity', fault.severity);
  const title = fault.worse ? 'Your report: worse' : 'Your report';
  const more = [fault.photos.length > 0 && counted(fault.photos.length, 'photo'), 'Tap to edit']
    .filter(Boolean)
    .join(' · ');
  return (
    <Touch aria-label={`${item.label}: ${[title, label, fault.description, more].join(', ')}`} onPress={onPress}>
      <Inset tone={tone}>
        <Stack gap="xs">
          <FaultSummary fault={fault} title={title} lines={3} />
          <AppText variant="label" color={tone}>
            {more}
          </AppText>
        </Stack>
      </Inset>
    </Touch>
  );
}

/** The faults that the driver has written on an item, and what is still to be saved. */
export default function ItemFaults({ item, answer, unsaved, actions }) {
  const faults = answer?.faults;
  return (
    <>
      {faults
        ?.filter((fault) => fault.worse !== false)
        .map((fault) => (
          <SavedFault key={fault.client_id} item={item} fault={fault} onPress={() => actions.editFault(fault)} />
        ))}
      {unsaved && (
        <UnsavedFault
          about={item.label}
          isEdit={Boolean(unsaved.client_id)}
          onFinish={() => actions.finishFault(unsaved.key)}
        />
      )}
      {!unsaved && faults?.length === 0 && (
        <Notice tone="warning" icon="create" title="This reading fails" message="Save a fault, or change the reading.">
          <Button
            kind="outline"
            label="Report the fault"
            aria-label={`${item.label}: Report the fault`}
            onPress={() => actions.choose('fail')}
          />
        </Notice>
      )}
      {faults?.length > 0 && unsaved?.key !== item.id && (
        <Button
          small
          kind="plain"
          icon="add"
          label="Add another fault"
          aria-label={`${item.label}: Add another fault`}
          onPress={actions.addFault}
        />
      )}
    </>
  );
}
