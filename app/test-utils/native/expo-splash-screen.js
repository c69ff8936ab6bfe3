export const preventAutoHideAsync = async () => true;
export const setOptions = () => {};
export const hide = () => {};
export const hideAsync = async () => {};
