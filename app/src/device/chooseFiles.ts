import { Alert } from 'react-native';
import { pickDocuments, pickPhotos, type PickedFile } from './pickFiles';

/** Asks where to take files from, since a phone keeps its photos and its documents apart. */
export function chooseFiles(limit: number): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    Alert.alert('Attach', undefined, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve([]) },
      { text: 'File', onPress: () => resolve(pickDocuments()) },
      { text: 'Photo', onPress: () => resolve(pickPhotos(limit)) },
    ]);
  });
}
