import { useLayoutEffect, useRef } from 'preact/hooks';
import { IconButton } from './Icon';

interface ComposerProps {
  text: string;
  files: File[];
  problem: string | undefined;
  isBusy: boolean;
  canSend: boolean;
  onTextChange(text: string): void;
  onFilesChange(files: File[]): void;
  onSend(): void;
}

/** A phone's keyboard has no Shift+Enter, so there Enter makes a new line. */
const isSendKey = ({ key, shiftKey, isComposing }: KeyboardEvent) =>
  key === 'Enter' && !shiftKey && !isComposing && !matchMedia('(pointer: coarse)').matches;

export function Composer(props: ComposerProps) {
  const { text, files, problem, isBusy, canSend, onTextChange, onFilesChange, onSend } = props;
  const boxRef = useRef<HTMLTextAreaElement>(null);
  const pickerRef = useRef<HTMLInputElement>(null);

  useLayoutEffect(() => {
    if (!boxRef.current) return;
    boxRef.current.style.height = '';
    if (text) boxRef.current.style.height = `${boxRef.current.scrollHeight}px`;
  }, [text]);

  function handleKey(event: KeyboardEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    onSend();
  }

  function handleSend(): void {
    onSend();
    boxRef.current?.focus();
  }

  return (
    <div className="composer">
      <p className="problem" role="alert">
        {problem}
      </p>
      <div className="chosen">
        {files.map((file, index) => (
          <div key={index}>
            <span>{file.name}</span>
            <IconButton
              icon="close"
              label={`Remove ${file.name}`}
              isDisabled={isBusy}
              onClick={() => onFilesChange(files.filter((other) => other !== file))}
            />
          </div>
        ))}
      </div>
      <p className="hint" role="status">
        {isBusy && files.length > 0 && 'Uploading…'}
      </p>
      <div className="pill">
        <textarea
          ref={boxRef}
          rows={1}
          dir="auto"
          aria-label="Message"
          placeholder="Write a message"
          value={text}
          onInput={({ currentTarget }) => onTextChange(currentTarget.value)}
          onKeyDown={handleKey}
        />
        <input
          ref={pickerRef}
          type="file"
          multiple
          hidden
          onChange={({ currentTarget }) => {
            onFilesChange([...files, ...Array.from(currentTarget.files ?? [])]);
            currentTarget.value = '';
          }}
        />
        <IconButton icon="attach" label="Attach a photo or file" onClick={() => pickerRef.current?.click()} />
        <IconButton icon="send" label="Send" isDisabled={!canSend} onClick={handleSend} />
      </div>
    </div>
  );
}
