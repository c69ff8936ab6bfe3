import { useMemo, useState } from 'react';

import { newId } from '../../services/device/ids';
import {
  moveItem,
  moveSection,
  putItem,
  putSection,
  removeItem,
  removeSection,
  withItems,
} from '../../utils/checklistOutline';
import { counted } from '../../utils/counted';
import useConfirm from '../common/useConfirm';

const rowsOf = (outline) =>
  outline.flatMap((section, at) => [
    { id: section.id, kind: 'head', section },
    ...section.items.map((item, index) => ({
      id: item.id,
      kind: 'item',
      section,
      item,
      top: at === 0 && index === 0,
      bottom: at === outline.length - 1 && index === section.items.length - 1,
    })),
    { id: `add to ${section.id}`, kind: 'add', section },
  ]);

/** A checklist's outline as list rows, which sheet is `open`, and `actions` that never change identity. */
export default function useOutlineEdits(outline, setOutline) {
  const confirm = useConfirm();
  const [open, setOpen] = useState(null);

  const actions = useMemo(() => {
    const edit = (change, ...details) => setOutline((before) => change(before, ...details));
    const mayRemove = (name, message) =>
      confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true });
    return {
      close: () => setOpen(null),
      openMenu: (section) => setOpen({ kind: 'menu', section }),
      nameSection: (section) => setOpen({ kind: 'section', section }),
      editItem: (sectionId, item) => setOpen({ kind: 'item', sectionId, item }),
      saveSection: (section, name) => edit(putSection, { id: section?.id ?? newId(), name }),
      saveItem: (sectionId, item) => edit(putItem, sectionId, { id: newId(), ...item }),
      addItems: (items) =>
        edit(
          withItems,
          items.map((item) => ({ ...item, id: newId() })),
        ),
      moveSection: (id, step) => edit(moveSection, id, step),
      moveItem: (id, step) => edit(moveItem, id, step),
      async removeSection({ id, name, items }) {
        const agreed =
          items.length === 0 || (await mayRemove(name, `This also removes its ${counted(items.length, 'item')}.`));
        if (agreed) edit(removeSection, id);
      },
      async removeItem({ id, label }) {
        if (!(await mayRemove(label, 'Past records keep it.'))) return;
        edit(removeItem, id);
        setOpen(null);
      },
    };
  }, [confirm, setOutline]);

  return { rows: useMemo(() => rowsOf(outline), [outline]), open, actions };
}
