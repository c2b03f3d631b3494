import type { Unsent } from '../hooks/useOutbox';
import { MessageBody } from './MessageBody';

interface UnsentMessageProps {
  unsent: Unsent;
  isSending: boolean;
  onRetry(): void;
  onDelete(): void;
}

export function UnsentMessage({ unsent, isSending, onRetry, onDelete }: UnsentMessageProps) {
  const { body, attachments, failure = '' } = unsent;
  return (
    <div className={isSending ? 'message own' : 'message own failed'}>
      <MessageBody text={[body, ...attachments.map(({ name }) => name)].join('\n').trim()} />
      {isSending ? (
        <p className="meta">Sending…</p>
      ) : (
        <>
          <p className="problem">Not sent. {failure}</p>
          <div>
            <button type="button" className="plain" onClick={onDelete}>
              Delete
            </button>
            <button type="button" className="plain" onClick={onRetry}>
              Retry
            </button>
          </div>
        </>
      )}
    </div>
  );
}
