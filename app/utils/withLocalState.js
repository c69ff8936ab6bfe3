/** A fault with what only this phone knows of it: how far it has got, and photos that show with no signal. */
export function withLocalState(defect, localDefects) {
  const local = localDefects.find(({ id }) => id === defect.id);
  if (!local) return defect;
  const { sync, photos_pending, photo_paths = defect.photo_paths } = local;
  return { ...defect, sync, photos_pending, photo_paths };
}
