import { browserShelf } from './browserShelf';
import { newId } from './ids';

const shelf = browserShelf('photos');
const objectUrls = new Map();

export const photoFiles = {
  async keep(uri) {
    const name = `${newId()}.jpg`;
    const blob = await (await fetch(uri)).blob();
    await shelf.setItem(name, new File([blob], name, { type: 'image/jpeg' }));
    return name;
  },
  async uri(name) {
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await shelf.getItem(name)));
    return objectUrls.get(name);
  },
  bytes: async (name) => new Uint8Array(await (await shelf.getItem(name)).arrayBuffer()),
  formPart: shelf.getItem,
  names: shelf.keys,
  async remove(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
    await shelf.removeItem(name);
  },
};
