/** Most desktop browsers have no share sheet, and a page without HTTPS has no clipboard either. */
export async function shareText(text) {
  if (navigator.share) {
    await navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
    return false;
  }
  if (!navigator.clipboard) throw new Error("This browser can't share. Select the message and copy it.");
  await navigator.clipboard.writeText(text);
  return true;
}
