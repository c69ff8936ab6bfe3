import Constants from 'expo-constants';

/** The address that this build was made for, or null when each phone is to be given one. */
export const defaultServer = () => Constants.expoConfig?.extra?.serverUrl || null;
