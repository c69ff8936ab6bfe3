/** A page can't change the browser's scheme. */
export function setNativeScheme() {}
