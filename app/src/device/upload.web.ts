import type { PickedFile } from './pickFiles';

export async function toUpload({ uri, name }: PickedFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
