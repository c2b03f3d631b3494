import Constants from 'expo-constants';

/** The address built into the app, or else the machine that serves its code in development. */
export function knownServerAddress(): string | null {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const devServer = Constants.expoConfig?.hostUri;
  return devServer ? `http://${new URL(`http://${devServer}`).hostname}:4000` : null;
}
