import { useState } from 'react';

import ImportSheet from './ImportSheet';
import { useImportSaving } from '../../hooks/imports/useImport';
import { counted } from '../../utils/counted';
import { showToast } from '../../utils/toast';
import { Button } from '../common';

/** Imports vehicles or people, which the server stores. */
export default function ImportButton({ kind }) {
  const [open, setOpen] = useState(false);
  const saving = useImportSaving(kind.name);

  function close() {
    saving.reset();
    setOpen(false);
  }

  const add = (preview, showAgain) =>
    saving.mutate(preview, {
      onSuccess(answer) {
        if (answer.added === 0) return showAgain({ ...preview, ...answer });
        showToast({ title: `${counted(answer.added, kind.noun)} added`, message: kind.nextStep });
        return close();
      },
    });

  return (
    <>
      <Button kind="outline" label="Import" aria-label={kind.title} onPress={() => setOpen(true)} />
      {open && <ImportSheet kind={kind} adding={saving} onAdd={add} onClose={close} />}
    </>
  );
}
