import { RESOURCE } from '../../constants/resources';
import { importRows } from '../../services/api/transfers.service';
import useRemoteAction from '../common/useRemoteAction';

const RELOADS = { invalidates: [RESOURCE.vehicles, RESOURCE.invites, RESOURCE.dashboard] };

/** Stores what was previewed. The answer may hold problems that have arisen since, and then nothing was stored. */
export default function useImportSaving(kind) {
  return useRemoteAction((api, { content }) => importRows(api, kind, content), RELOADS);
}
