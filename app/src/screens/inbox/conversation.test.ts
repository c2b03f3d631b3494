import { appForFile, phone } from '../../../testing/app';

const { standIn, launch, signIn } = appForFile();

async function customerWrites(name, body) {
  const visitor = await standIn.visitor({ name });
  const { conversationId } = await visitor.post('/messages', { body });
  const bodies = async () => (await visitor.get('/messages')).items.map((message) => message.body).reverse();
  return { link: `conversations/${conversationId}`, bodies };
}

test('the core flow: a customer writes, and an agent uses the suggestion, replies and leaves a note', async () => {
  const app = await signIn('agent');
  await app.press(/^Inbox/, 'tab');
  await app.findByRole('radio', { name: /^Open, \d+/ });
  const question = 'How long do I have to return a pot?';
  const { bodies } = await customerWrites('Lena Hart', question);

  await app.press(/^Lena Hart, unread/);
  await app.press('Use');
  const draft = replyBox(app).props.value;
  expect(draft).toMatch(/30 days/);
  expect(await bodies()).toEqual([question]);

  await app.press('Send reply');
  await app.findByText(/· Sent$/);
  await app.press('Note', 'radio');
  app.fireEvent.changeText(app.getByPlaceholderText('Write a note for the team'), 'She is a regular');
  await app.press('Add note');

  await app.findByText('Team only');
  await app.waitFor(() => expect(app.queryByText(/Sending…/)).toBeNull());
  expect(await bodies()).toEqual([question, draft]);
});

const replyBox = (app) => app.getByPlaceholderText('Write a reply');

test('acceptance check 12: after a cold start with no network, the Inbox shows and sending is disabled', async () => {
  await customerWrites('Omar Aziz', 'Is the shop open on Sunday?');
  const online = await signIn('agent', { link: 'inbox' });
  await online.press(/^Omar Aziz/);
  online.fireEvent.changeText(await online.findByPlaceholderText('Write a reply'), 'From ten');
  expect(online.getByRole('button', { name: 'Send reply' })).toBeEnabled();
  expect(online.queryByText("You're offline")).toBeNull();
  await online.waitFor(() =>
    expect(phone.stored.get('offlineCopy')).toMatch(/"kind":"customer","body":"Is the shop open/),
  );

  phone.setConnected(false);
  await standIn.setFaults({ offline: true });
  const app = await launch({ link: 'inbox' });

  expect(await app.findByText("You're offline")).toBeOnTheScreen();
  await app.press(/^Omar Aziz, Draft: From ten/);
  expect(await app.findByText('Is the shop open on Sunday?')).toBeOnTheScreen();
  expect(replyBox(app)).toHaveDisplayValue('From ten');
  expect(app.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});

test('a failed reply survives a restart, goes out only on Retry, and arrives once', async () => {
  const { link, bodies } = await customerWrites('Pia Roos', 'Hello?');
  const before = await signIn('agent', { link });
  before.fireEvent.changeText(await before.findByPlaceholderText('Write a reply'), 'Hello Pia');
  await standIn.setFaults({ offline: true });
  await before.press('Send reply');
  await before.findByText('Not sent. The server could not be reached');

  await standIn.setFaults({ offline: false });
  const app = await launch({ link });
  await app.findByText('Hello?');
  expect(await bodies()).toEqual(['Hello?']);
  await app.press('Retry');

  await app.findByText(/· Sent$/);
  expect(await bodies()).toEqual(['Hello?', 'Hello Pia']);
});

test('an expired session returns to the same screen with its draft, and signing out leaves nothing stored', async () => {
  const { link } = await customerWrites('Rui Melo', 'Do you sell moss?');
  const app = await signIn('agent', { link: 'inbox' });
  await app.press(/^Rui Melo/);
  app.fireEvent.changeText(await app.findByPlaceholderText('Write a reply'), 'Half a thought');

  await standIn.setFaults({ status: 401 });
  await app.findByText(/Your session ended/);
  await standIn.setFaults({ status: null });
  await app.press('Sign in as agent');
  expect(await app.findByPlaceholderText('Write a reply')).toHaveDisplayValue('Half a thought');
  await app.waitFor(() => expect(phone.stored.get('offlineCopy')).toContain(link.split('/')[1]));

  await app.press('Back');
  await app.press('More', 'tab');
  await app.press('Settings');
  await app.press('Sign out');
  await app.answer('Sign out');
  await app.findByText(/A sample shop to try/);
  await app.waitFor(() =>
    expect([...phone.stored.keys(), ...phone.secure.keys()]).toEqual(['serverAddress']),
  );
});
