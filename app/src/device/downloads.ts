import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { Attachment } from '@support/domain';
import type { FileSource } from '../api/client';

const downloadsFolder = () => new Directory(Paths.cache, 'downloads');

/** Downloads a file, and offers it to the phone's other apps. */
export async function saveFile(
  { uri, headers }: FileSource,
  { id, name, mimeType }: Attachment,
): Promise<void> {
  const folder = new Directory(downloadsFolder(), id);
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, name.replace(/^\.|[^\p{L}\p{N}. _-]/gu, '_'));
  const file = await File.downloadFileAsync(uri, target, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function eraseDownloads(): Promise<void> {
  const folder = downloadsFolder();
  if (folder.exists) folder.delete();
  await Image.clearDiskCache();
}
