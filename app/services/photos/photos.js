import { fromByteArray } from 'base64-js';

import { draftPhotos } from '../../redux/draftsSlice';
import { selectAccount } from '../../redux/sessionSlice';
import { addPhoto, getPhotoBytes } from '../api/defects.service';

const NOT_SAVED = "Photo not saved: this phone's storage is full or failing. Free some space and try again.";

const isOnServer = (photo) => photo.startsWith('/');
const sized = (path, thumb) => (thumb ? `${path}?size=thumb` : path);

function namesInUse({ drafts, localRecords, outbox }) {
  const records = [...Object.values(localRecords.prestarts), ...Object.values(localRecords.defects)];
  return new Set([
    ...Object.values(drafts).flatMap(draftPhotos),
    ...records.flatMap((record) => record.kept_photos ?? []),
    ...outbox.map((item) => item.body.name),
  ]);
}

/** Photos wherever they are. Each is named by its path on the server, or by the name it is kept under here. */
export function createPhotos({ store, save, clients, tokens, photoFiles, sentLog }) {
  const account = () => selectAccount(store.getState());
  const held = new Set();
  let keeping = 0;

  return {
    /** Copies a picked photo to safety. `adopt` must put its name in the store at once, or a sweep will take it. */
    async keep(uri, adopt) {
      keeping += 1;
      try {
        adopt(await photoFiles.keep(uri));
      } catch (cause) {
        throw new Error(NOT_SAVED, { cause });
      } finally {
        keeping -= 1;
      }
    },

    /** Keeps a picked photo that no stored form names, until it is released or sent, or the app is closed. */
    async hold(uri) {
      let name;
      await this.keep(uri, (kept) => held.add((name = kept)));
      return name;
    },

    release: (name) => held.delete(name),

    /** Sends a held photo now, not by the queue. A kept name is a UUID and `.jpg`, and that UUID is its client_id. */
    async sendHeld(api, holder, name) {
      await addPhoto(api, holder, { client_id: name.replace(/\.jpg$/, ''), photo: await photoFiles.formPart(name) });
      held.delete(name);
    },

    /** A source for expo-image. */
    async source(photo, { thumb } = {}) {
      if (!isOnServer(photo)) return { uri: await photoFiles.uri(photo) };
      const uri = clients.forAccount(account()).getUri({ url: sized(photo, thumb) });
      return { uri, headers: { Authorization: `Bearer ${await tokens.read(account())}` } };
    },

    async dataUri(photo, { thumb } = {}) {
      const bytes = isOnServer(photo)
        ? new Uint8Array(await getPhotoBytes(clients.forAccount(account()), sized(photo, thumb)))
        : await photoFiles.bytes(photo);
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },

    /** Deletes the files that no draft, record or sent work names any more, in memory or on disk. */
    async sweep() {
      const [names, sent] = await Promise.all([photoFiles.names(), sentLog.photoNames()]);
      if (keeping > 0) return;
      const used = namesInUse(store.getState());
      const unused = names.filter((name) => !used.has(name) && !held.has(name) && !sent.includes(name));
      if (unused.length > 0 && (await save())) await Promise.all(unused.map(photoFiles.remove));
    },
  };
}
