import { Directory, File, Paths } from 'expo-file-system';

import { newId } from './ids';

// Only names are stored elsewhere: the path of the documents folder changes when iOS updates the app.
const folder = () => new Directory(Paths.document, 'fault-photos');
const fileOf = (name) => new File(folder(), name);

/** Fault photos, kept out of the cache folder, which the system empties when it likes. */
export const photoFiles = {
  /** Copies a picked JPEG, and gives the name that it is kept under. */
  async keep(uri) {
    const name = `${newId()}.jpg`;
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(name));
    return name;
  },
  uri: async (name) => fileOf(name).uri,
  bytes: (name) => fileOf(name).bytes(),
  /** The photo as a multipart value, or null if it is gone: the upload would report that as a network error. */
  formPart: async (name) => (fileOf(name).exists ? { uri: fileOf(name).uri, name, type: 'image/jpeg' } : null),
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  remove: async (name) => fileOf(name).delete(),
};
