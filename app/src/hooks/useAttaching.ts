import { useState } from 'react';
import {
  attachmentApi,
  MAX_ATTACHMENTS,
  MAX_FILE_BYTES,
  type ComposerMode,
  type Conversation,
} from '@support/domain';
import type { PickedFile } from '../device/pickFiles';
import { toUpload } from '../device/upload';
import { editDraft, useDrafts } from '../stores/drafts';
import { showError, showToast } from '../stores/feedback';
import { useAccount } from '../stores/session';
import { useCommand } from './useCommand';

const refuse = (text: string) => showToast({ text, isError: true });

/** Uploads picked files into the draft of the mode that they were picked in, whatever mode follows. */
export function useAttaching(conversation: Conversation, mode: ComposerMode) {
  const upload = useCommand(attachmentApi.upload);
  const [underWay, setUnderWay] = useState<{ file: PickedFile; mode: ComposerMode }[]>([]);
  const inThisMode = underWay.filter((entry) => entry.mode === mode).map(({ file }) => file);

  async function attachOne(file: PickedFile): Promise<void> {
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      return refuse(`${file.name} is too large. A file can be at most ${MAX_FILE_BYTES / 1024 / 1024} MB.`);
    }
    setUnderWay((entries) => [...entries, { file, mode }]);
    try {
      const attachment = await upload.run({
        params: { conversationId: conversation.id },
        upload: await toUpload(file),
      });
      // A sign-out meanwhile has wiped the drafts, and they must stay wiped.
      if (!useAccount.getState().user) return;
      editDraft(conversation, mode, ({ attachments }) => ({ attachments: [...attachments, attachment] }));
    } finally {
      setUnderWay((entries) => entries.filter((entry) => entry.file !== file));
    }
  }

  async function attach(pick: (limit: number) => Promise<PickedFile[]>): Promise<void> {
    const attached = useDrafts.getState()[conversation.id]?.[mode]?.attachments.length ?? 0;
    const room = MAX_ATTACHMENTS - attached - inThisMode.length;
    const files = room > 0 ? await pick(room) : [];
    if (room <= 0 || files.length > room) refuse(`A message can hold at most ${MAX_ATTACHMENTS} files`);
    await Promise.all(files.slice(0, room).map(attachOne));
  }

  return {
    uploading: inThisMode,
    attach: (pick: Parameters<typeof attach>[0]) => attach(pick).catch(showError),
  };
}
