import { ChoiceSheet } from '../common';
import ItemSheet from './ItemSheet';
import SectionSheet from './SectionSheet';

function SectionMenu({ section, outline, actions }) {
  const at = outline.findIndex(({ id }) => id === section.id);
  const choices = [
    { label: 'Rename', icon: 'create-outline', act: () => actions.nameSection(section) },
    at > 0 && { label: 'Move section up', icon: 'arrow-up', act: () => actions.moveSection(section.id, -1) },
    at < outline.length - 1 && {
      label: 'Move section down',
      icon: 'arrow-down',
      act: () => actions.moveSection(section.id, 1),
    },
    { label: 'Remove section', icon: 'trash-outline', tone: 'error', act: () => actions.removeSection(section) },
  ].filter(Boolean);
  return (
    <ChoiceSheet
      title={section.name}
      options={choices.map((choice, value) => ({ ...choice, value }))}
      onChoose={(value) => choices[value].act()}
      onClose={actions.close}
    />
  );
}

/** Whichever of the editor's sheets is open. */
export default function OutlineSheets({ open: { kind, section, sectionId, item }, outline, actions }) {
  if (kind === 'menu') return <SectionMenu section={section} outline={outline} actions={actions} />;
  if (kind === 'section') {
    return (
      <SectionSheet
        section={section}
        sections={outline}
        onSave={(name) => actions.saveSection(section, name)}
        onClose={actions.close}
      />
    );
  }
  return (
    <ItemSheet
      item={item}
      sectionId={sectionId}
      sections={outline}
      onSave={(to, values) => actions.saveItem(to, { ...item, ...values })}
      onRemove={() => actions.removeItem(item)}
      onClose={actions.close}
    />
  );
}
