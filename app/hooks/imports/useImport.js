import { LIMITS, WORDS } from '@prestart/domain';
import { useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import { importRows } from '../../services/api/transfers.service';
import { pickFile } from '../../services/device/files';
import useConfirm from '../common/useConfirm';
import useRemoteAction from '../common/useRemoteAction';

const DISCARD = { title: 'Discard these rows?', confirmLabel: 'Discard', destructive: true };

async function chooseFile() {
  const file = await pickFile();
  if (file?.size > LIMITS.importBytes) throw new Error(WORDS.importTooLarge);
  return file && { name: file.name, content: await file.read() };
}

/**
 * Pasted rows or a file, and then its `preview`: the server's answer with the `name` and `content` that it is about.
 * @param {'vehicles'|'people'|'checklist'} kind
 */
export default function useImport(kind, onClose) {
  const confirm = useConfirm();
  const [pasted, setPasted] = useState('');
  const [preview, setPreview] = useState(null);
  const reading = useRemoteAction(
    async (api, from) => {
      const source = from === 'file' ? await chooseFile() : { name: 'Pasted rows', content: pasted };
      return source && { ...source, ...(await importRows(api, kind, source.content, { dry_run: true })) };
    },
    { onSuccess: setPreview },
  );

  return {
    pasted,
    setPasted,
    preview,
    setPreview,
    read: reading.mutate,
    readingFrom: reading.isPending && reading.variables,
    failure: reading.error?.message,
    close: async () => (!pasted.trim() || (await confirm(DISCARD))) && onClose(),
  };
}

const RELOADS = { invalidates: [RESOURCE.vehicles, RESOURCE.invites, RESOURCE.dashboard] };

/** Stores what was previewed. The answer may hold problems that have arisen since, and then nothing was stored. */
export function useImportSaving(kind) {
  return useRemoteAction((api, { content }) => importRows(api, kind, content), RELOADS);
}
