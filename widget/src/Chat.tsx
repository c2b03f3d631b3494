import { useCallback, useEffect, useState } from 'preact/hooks';
import type { ChatDetails } from '@support/domain';
import { api, type VisitorDetails } from './api';
import { Composer } from './components/Composer';
import { DetailsFields } from './components/DetailsFields';
import { IconButton } from './components/Icon';
import { Thread } from './components/Thread';
import { UnsentMessage } from './components/UnsentMessage';
import { useDraft } from './hooks/useDraft';
import { useHistory } from './hooks/useHistory';
import { useLauncher } from './hooks/useLauncher';
import { useOutbox } from './hooks/useOutbox';
import { useStored } from './hooks/useStored';

export function Chat() {
  const [shop, setShop] = useState<ChatDetails>();
  const [token, updateToken] = useStored('token', '');
  const [details, updateDetails] = useStored<VisitorDetails>('details', {});
  const forgetToken = useCallback(() => updateToken(() => ''), [updateToken]);
  const history = useHistory(token, forgetToken);
  const outbox = useOutbox(history.messages, history.add);
  const { close } = useLauncher(history.messages);

  useEffect(() => {
    const introduce = (described: ChatDetails) => {
      document.title = `Chat with ${described.shopName}`;
      setShop(described);
    };
    // The chat works without the shop's name.
    api.describe().then(introduce, () => undefined);
  }, []);

  async function enter(): Promise<string> {
    if (token) return token;
    const visitor = await api.enter(details);
    updateToken(() => visitor.token);
    return visitor.token;
  }

  const draft = useDraft(async (body, files) => {
    const ownToken = await enter();
    const attachments = await Promise.all(files.map((file) => api.upload(ownToken, file)));
    outbox.add({ body, attachments }, ownToken);
  });

  const isClosed = shop?.isOpen === false && !token;
  const notice = isClosed ? 'This chat is turned off. Please try again later.' : history.trouble;
  const isAboutDetails = ['name', 'email'].includes(draft.problem?.field ?? '');

  return (
    <>
      <header>
        <h1 dir="auto">{shop?.shopName ?? 'Chat'}</h1>
        {close && <IconButton icon="close" label="Close chat" onClick={close} />}
      </header>
      <main>
        <p className="notice" role="status">
          {notice}
        </p>
        {!token && !isClosed && outbox.unconfirmed.length === 0 ? (
          <DetailsFields
            details={details}
            problem={draft.problem}
            onChange={(change) => updateDetails((known) => ({ ...known, ...change }))}
          />
        ) : (
          <Thread
            messages={history.messages}
            cursor={history.cursor}
            isLoading={!history.isLoaded}
            unsentCount={outbox.unconfirmed.length}
            token={token}
            onLoadEarlier={history.loadEarlier}
          >
            {outbox.unconfirmed.map((unsent) => (
              <UnsentMessage
                key={unsent.id}
                unsent={unsent}
                isSending={outbox.sendingIds.includes(unsent.id)}
                onRetry={() => outbox.send(unsent, enter())}
                onDelete={() => outbox.remove(unsent.id)}
              />
            ))}
          </Thread>
        )}
        {!isClosed && (
          <Composer
            text={draft.text}
            files={draft.files}
            problem={isAboutDetails ? undefined : draft.problem?.message}
            isBusy={draft.isBusy}
            canSend={draft.canSend}
            onTextChange={draft.setText}
            onFilesChange={draft.setFiles}
            onSend={draft.send}
          />
        )}
      </main>
    </>
  );
}
