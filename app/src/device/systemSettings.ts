import { Linking } from 'react-native';

/** Opens this app's page in the system's settings, where its permissions are. */
export const openSystemSettings = (): void => void Linking.openSettings();
