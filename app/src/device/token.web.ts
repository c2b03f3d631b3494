import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no secure store. The page's content policy keeps other scripts away from its storage. */
const KEY = 'token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);

export const writeToken = (token: string | null): Promise<void> =>
  token === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, token);
