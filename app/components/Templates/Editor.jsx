import useOutlineEdits from '../../hooks/setup/useOutlineEdits';
import useTemplateEditor from '../../hooks/setup/useTemplateEditor';
import { AppText, Button, FieldError, Page, Panel, Row, TextField } from '../common';
import ClashSheet from './ClashSheet';
import OutlineRow from './OutlineRow';
import OutlineSheets from './OutlineSheets';
import PagedList from '../common/PagedList';
import ItemImportButton from '../Import/ItemImportButton';
import VehicleTypeField from '../Setup/VehicleTypeField';

const sectionOf = (row) => row.section.id;

function problemOf({ form, retired }) {
  if (retired) return 'This checklist has been retired, so it can no longer be changed.';
  return (
    form.failure ?? (form.errorOf('name') || form.errorOf('vehicle_type') ? 'Check the details at the top.' : null)
  );
}

function statusLine(template, { unsaved, replacedBy }) {
  if (unsaved) return 'Unsaved changes';
  if (replacedBy) return `Drivers get ${replacedBy.name} instead. Publish this to go back to it.`;
  return template.published ? `Version ${template.version} is published` : 'Drivers see this once it is published';
}

/**
 * A checklist's editor. `template` is the wording to start from, and has no `id` when the checklist is new.
 * `onRestart(template)` asks for a fresh editor on someone else's wording.
 */
export default function Editor({ template, onRestart }) {
  const editor = useTemplateEditor(template);
  const { form, outline, setOutline, unsaved, retired, canPublish, sending, clash } = editor;
  const { saveDraft, publish, discardDraft, retire } = editor;
  const { rows, open, actions } = useOutlineEdits(outline, setOutline);
  const problem = problemOf(editor);

  const footer = (
    <>
      {problem ? (
        <FieldError message={problem} />
      ) : (
        <AppText center variant="small" color="muted">
          {statusLine(template, editor)}
        </AppText>
      )}
      <Row align="stretch">
        <Button
          kind="outline"
          label="Save draft"
          disabled={!unsaved || retired}
          busy={sending === 'draft'}
          onPress={saveDraft}
          style={{ flex: 1 }}
        />
        <Button
          label="Publish"
          disabled={!canPublish || retired}
          busy={sending === 'publish'}
          onPress={publish}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );

  return (
    <Page scroll={false} wide={false} footer={footer}>
      <PagedList
        untitled
        items={rows}
        groupOf={sectionOf}
        renderRow={(row) => <OutlineRow row={row} actions={actions} />}
        header={
          <Panel>
            <TextField form={form} name="name" label="Checklist name" placeholder="Daily check" />
            <VehicleTypeField form={form} name="vehicle_type" label="Vehicle type" placeholder="Any vehicle" />
            <ItemImportButton outline={outline} onAdd={actions.addItems} />
          </Panel>
        }
        footer={
          <>
            <Button kind="outline" icon="add" label="Add section" onPress={() => actions.nameSection()} />
            {discardDraft && <Button small kind="plain" tone="error" label="Discard draft" onPress={discardDraft} />}
            {template.id && !retired && (
              <Button small kind="plain" tone="error" label="Retire checklist" onPress={retire} />
            )}
          </>
        }
      />
      {open && <OutlineSheets open={open} outline={outline} actions={actions} />}
      {clash && <ClashSheet {...clash} onTakeTheirs={onRestart} />}
    </Page>
  );
}
