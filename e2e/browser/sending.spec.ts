import sharp from 'sharp';
import { composerOf, enterQuietShop, quietShop } from '../support/conversation';
import { expect, shown, test } from '../support/fixtures';

const MESSAGES = '**/conversations/*/messages';

test('a reply whose answer is lost reaches the customer once, though Retry is tapped twice', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await enterQuietShop(page, chat.path);
  const { reply, send, button, thread } = composerOf(page);
  await expect(thread).toContainText('Hello?');

  await page.route(MESSAGES, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reply.fill('Hello Lena');
  await send.click();
  await expect(thread).toContainText('Not sent. The server could not be reached');
  expect(await chat.seen()).toEqual(['Hello?', 'Hello Lena']);

  await button('Retry').evaluate((retry) => [retry.click(), retry.click()]);
  await expect(thread).toContainText('· Sent');
  await expect(thread.getByText('Hello Lena')).toHaveCount(1);
  expect(await chat.seen()).toEqual(['Hello?', 'Hello Lena']);
});

test('a reply shows as sending, fails after 15 seconds with no answer, and is kept through a reload', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  await enterQuietShop(page, chat.path);
  const { reply, send, button, thread } = composerOf(page);

  await page.route(MESSAGES, (route) => (route.request().method() === 'POST' ? undefined : route.fallback()));
  await reply.fill('Hello Lena');
  await send.click();
  await expect(thread).toContainText('Sending…');
  await expect(thread).toContainText('The server took too long to answer', { timeout: 40_000 });

  await page.unrouteAll();
  await page.reload();
  await button('Back').click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: /Not sent: Hello Lena/ }).click();
  await button('Edit').click();
  await expect(reply).toHaveValue('Hello Lena');
  expect(await chat.seen()).toEqual(['Hello?']);
});

test('acceptance check 5: a note is shaded as Team only, apart from the reply box, and unseen by the customer', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Any discount?');
  await enterQuietShop(page, 'inbox');
  await page.getByRole('button', { name: /^Lena Hart/ }).click();
  const { reply, note, send, button, switchTo } = composerOf(page);

  await switchTo('Note');
  await note.fill('Never more than 10%');
  await switchTo('Reply');
  await expect(reply).toHaveValue('');
  await reply.fill('Let me check');

  await page.goBack();
  await page.reload();
  await page.getByRole('button', { name: /Draft: Let me check/ }).click();
  await send.click();
  await switchTo('Note');
  await expect(note).toHaveValue('Never more than 10%');
  const stored = page.waitForResponse((response) => response.request().postData()?.includes('Never more'));
  await button('Add note').click();
  await stored;

  const row = page.getByTestId('message-note');
  await expect(row).toContainText(/Team only.*Never more than 10%/);
  await expect(row.locator('> div').first()).toHaveCSS('background-color', 'rgb(252, 240, 227)');
  expect(await chat.seen()).toEqual(['Any discount?', 'Let me check']);
});

test('a blank message cannot be sent, and one over the limit is refused with its draft kept', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Hello?');
  await enterQuietShop(page, chat.path);
  const { reply, send, thread } = composerOf(page);

  await reply.fill(' \n ');
  await expect(send).toBeDisabled();
  await reply.fill('x'.repeat(20_001));
  await send.click();
  await expect(shown(page, 'A message can be at most 20,000 characters')).toBeVisible();
  await expect(reply).toHaveValue('x'.repeat(20_001));

  await reply.fill('x'.repeat(20_000));
  await reply.press('Control+Enter');
  await expect(thread).toContainText('· Sent');
  expect(await chat.seen()).toHaveLength(2);
});

test('a saved reply goes in at the cursor with the name filled, from its button or a typed slash', async ({
  page,
  standIn,
}) => {
  const { manager, customerWrites } = await quietShop(standIn.url);
  await manager.post('/saved-replies', {
    title: 'Greeting',
    body: 'Hi {customer_name}, dear {customer_name}.',
  });
  await manager.post('/saved-replies', { title: 'Hours', body: 'We open at nine.' });
  const [named, nameless] = [await customerWrites('Hi', { name: 'A$&B' }), await customerWrites('Hi', {})];
  await enterQuietShop(page, named.path);
  const { reply, button } = composerOf(page);
  const search = page.getByRole('searchbox', { name: 'Search saved replies' });

  await reply.fill('[]');
  await reply.press('ArrowLeft');
  await button('Insert a saved reply').click();
  await page.getByRole('button', { name: /^Greeting/ }).click();
  await expect(reply).toBeFocused();
  await page.keyboard.type('!');
  await expect(reply).toHaveValue('[Hi A$&B, dear A$&B.!]');

  await page.goto(`/app/${nameless.path}`);
  await reply.pressSequentially('and/or /');
  await search.fill('GREET');
  await expect(page.getByRole('button', { name: /^Greeting/ })).toBeVisible();
  await search.press('Enter');
  await expect(reply).toHaveValue('and/or Hi , dear .');

  await reply.fill('');
  await reply.press('/');
  await search.fill('shop');
  await page.keyboard.press('Escape');
  await expect(reply).toHaveValue('/shop');
});

test('a photo and a file go with a reply, and one attached to a note stays out of the reply', async ({
  page,
  standIn,
}) => {
  const chat = await (await quietShop(standIn.url)).customerWrites('Which pot?');
  const pixels = { width: 60, height: 40, channels: 3, background: 'green' };
  const photo = {
    name: 'pot.png',
    mimeType: 'image/png',
    buffer: await sharp({ create: pixels }).png().toBuffer(),
  };
  const textFile = (name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from('12 cm') });
  await enterQuietShop(page, chat.path);
  const { send, button, thread, switchTo } = composerOf(page);
  async function attach(...files) {
    const chooser = page.waitForEvent('filechooser');
    await button('Attach a photo or file').click();
    await (await chooser).setFiles(files);
    await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(files.length);
  }

  await switchTo('Note');
  await attach(textFile('margins.txt'));
  await switchTo('Reply');
  await attach(photo, textFile('sizes.txt'));
  await send.click();

  await expect(thread).toContainText('· Sent');
  await expect(thread.getByRole('img', { name: /^pot\./ }).last()).toHaveJSProperty('naturalWidth', 60);
  const download = page.waitForEvent('download');
  await button('File sizes.txt').click();
  expect((await download).suggestedFilename()).toBe('sizes.txt');
  const [sent] = (await chat.visitor.get('/messages')).items;
  expect(sent.attachments.map(({ name }) => name.split('.')[0]).sort()).toEqual(['pot', 'sizes']);
});
