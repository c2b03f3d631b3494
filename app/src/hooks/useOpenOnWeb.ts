import { Linking } from 'react-native';
import { WEB_BASE_PATH } from '../config';
import { showError } from '../stores/feedback';
import { useConnection } from './useConnection';

/** Opens a screen of this workspace's web build, by its link, in the phone's browser. */
export function useOpenOnWeb(): (path: string) => void {
  const { client, workspaceId } = useConnection();
  return (path) =>
    void Linking.openURL(`${client.origin}/${WEB_BASE_PATH}/${path}?workspace=${workspaceId}`).catch(
      showError,
    );
}
