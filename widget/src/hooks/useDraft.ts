import { useState } from 'preact/hooks';
import { MAX_ATTACHMENTS, MAX_FILE_BYTES, MAX_MESSAGE_LENGTH, type RefusalBody } from '@support/domain';
import type { ChatError } from '../api';
import { useStored } from './useStored';

export type Problem = Pick<RefusalBody, 'message' | 'field'>;

function faultOf(text: string, files: File[]): string | undefined {
  if ([...text].length > MAX_MESSAGE_LENGTH)
    return `A message can be at most ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters`;
  if (files.length > MAX_ATTACHMENTS) return `A message can hold at most ${MAX_ATTACHMENTS} files`;
  const large = files.find(({ size }) => size > MAX_FILE_BYTES);
  return large && `${large.name} is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB`;
}

/** What the visitor is writing. It is cleared only once `post` has taken it. */
export function useDraft(post: (text: string, files: File[]) => Promise<void>) {
  const [text, updateText] = useStored('draft', '');
  const [files, setFiles] = useState<File[]>([]);
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState<Problem>();
  const fault = faultOf(text.trim(), files);
  const canSend = !isBusy && !fault && (text.trim() !== '' || files.length > 0);

  async function send(): Promise<void> {
    if (!canSend) return;
    setIsBusy(true);
    setRefusal(undefined);
    try {
      await post(text.trim(), files);
      // More may have been typed or attached while the files went up.
      updateText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
      setFiles((current) => current.filter((file) => !files.includes(file)));
    } catch (error) {
      setRefusal((error as ChatError).refusal ?? (error as ChatError));
    }
    setIsBusy(false);
  }

  const problem: Problem | undefined = fault ? { message: fault } : refusal;
  return {
    text,
    files,
    isBusy,
    canSend,
    problem,
    setText: (typed: string) => updateText(() => typed),
    setFiles,
    send,
  };
}
