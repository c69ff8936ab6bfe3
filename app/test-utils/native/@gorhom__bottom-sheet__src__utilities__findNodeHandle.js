// Under Jest no view has a native handle, and the sheet warns about each one that it can't find.
export const findNodeHandle = () => 1;
