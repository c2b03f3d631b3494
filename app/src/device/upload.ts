import type { PickedFile } from './pickFiles';

/** The `upload` argument of an endpoint that takes a file. React Native streams it from its address. */
export function toUpload({
  uri,
  name,
  mimeType = 'application/octet-stream',
}: PickedFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return Promise.resolve(form);
}
