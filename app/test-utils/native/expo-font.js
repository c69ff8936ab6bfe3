export const isLoaded = () => true;
export const loadAsync = async () => {};
export const useFonts = () => [true, null];
