import { useState } from 'react';

import { CHECKLIST_IMPORT } from './importKinds';
import ImportSheet from './ImportSheet';
import { comparedWithOutline } from '../../utils/checklistOutline';
import { Button } from '../common';

/** Imports items into the editor's outline. Like any edit there, they are stored when it is saved. */
export default function ItemImportButton({ outline, onAdd }) {
  const [open, setOpen] = useState(false);

  function add({ rows }) {
    onAdd(rows.filter((row) => !row.existing));
    setOpen(false);
  }

  return (
    <>
      <Button small kind="outline" icon="document-outline" label="Import items" onPress={() => setOpen(true)} />
      {open && (
        <ImportSheet
          kind={CHECKLIST_IMPORT}
          compare={(preview) => comparedWithOutline(outline, preview)}
          onAdd={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
