import { browserStore } from './browserStore';
import { newId } from './ids';

const photoStore = browserStore('photos');
const objectUrls = new Map();

export const photoFiles = {
  async keep(uri) {
    const name = `${newId()}.jpg`;
    const blob = await (await fetch(uri)).blob();
    await photoStore.setItem(name, new File([blob], name, { type: 'image/jpeg' }));
    return name;
  },
  async uri(name) {
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await photoStore.getItem(name)));
    return objectUrls.get(name);
  },
  bytes: async (name) => new Uint8Array(await (await photoStore.getItem(name)).arrayBuffer()),
  formPart: photoStore.getItem,
  names: photoStore.keys,
  async remove(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
    await photoStore.removeItem(name);
  },
};
