import type { Attachment } from '@support/domain';
import type { FileSource } from '../api/client';

/** A plain link cannot carry the token, so the file is fetched and then handed to the browser. */
export async function saveFile({ uri, headers }: FileSource, { name }: Attachment): Promise<void> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** What a browser has saved belongs to its user. */
export const eraseDownloads = (): Promise<void> => Promise.resolve();
