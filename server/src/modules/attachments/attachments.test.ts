import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES } from '@support/domain';
import { runCommand } from '../../core';
import { useServer } from '../../testing';
import { connectWebChat } from '../../testing/webChat';
import { addMessage } from '../conversations';
import { prepareAttachment, storeAttachment } from '.';
import { sweepUnusedUploads } from './store';

const server = useServer();

async function setUp() {
  const team = await server.team();
  const chat = await connectWebChat(team);
  const first = await chat.ask('Hello');
  const upload = (name = 'label.txt', bytes: Buffer | string = 'Label', type?: string) =>
    team.agent.upload(`${first.path}/attachments`, name, bytes, type);
  const send = (kind, { id }, more = {}) =>
    team.agent.post(`${first.path}/messages`, { kind, attachmentIds: [id], ...more });
  return { ...team, ...chat, ...first, upload, send };
}

/** Lying on its side, as a phone stores it, and tagged with where it was taken. */
const locatedPhoto = () =>
  sharp({ create: { width: 1200, height: 800, channels: 3, background: 'green' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const statusOf = async (client, path) => (await client.fetch('GET', path)).status;
const metadataAt = async (client, path) =>
  sharp(await (await client.fetch('GET', path)).arrayBuffer()).metadata();

describe('a photo', () => {
  it('is turned upright, gets a thumbnail and loses its location, whatever it claims to be', async () => {
    const { agent, upload } = await setUp();
    const original = await locatedPhoto();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const photo = await upload('fern.jpg', original, 'text/plain');

    expect(photo).toMatchObject({
      name: 'fern.jpg',
      mimeType: 'image/jpeg',
      image: { width: 800, height: 1200 },
    });
    const full = await metadataAt(agent, `/attachments/${photo.id}`);
    const small = await metadataAt(agent, `/attachments/${photo.id}/thumbnail`);
    expect([full.height, full.exif, small.height, small.exif]).toEqual([1200, undefined, 640, undefined]);
  });

  it('that cannot be read is refused as an upload, and marked when a channel brings it', async () => {
    const { upload } = await setUp();

    await expect(upload('IMG_1.heic', HEIC)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('JPEG'),
    });
    expect(
      await prepareAttachment({ name: 'IMG_1.heic', mimeType: 'image/heic', bytes: HEIC }),
    ).toMatchObject({
      name: 'IMG_1 (location not removed).heic',
      image: null,
    });
  });
});

describe('a file', () => {
  it.each([
    ['page.html', 'text/html', '<script>alert(1)</script>'],
    ['logo.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
    ['счёт 請求書.png', 'image/png', '<html></html>'],
  ])('%s is only ever a download', async (name, type, content) => {
    const { agent, upload } = await setUp();
    const file = await upload(name, content, type);
    const response = await agent.fetch('GET', `/attachments/${file.id}`);

    expect(file).toMatchObject({ name, image: null });
    expect(await response.text()).toBe(content);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
    expect(await statusOf(agent, `/attachments/${file.id}/thumbnail`)).toBe(404);
  });

  it('loses folders and direction tricks from its name', async () => {
    const prepared = await prepareAttachment({
      name: '../..\\bill\u202Efdp.exe',
      mimeType: 'a\r\nb',
      bytes: Buffer.from('x'),
    });

    expect(prepared).toMatchObject({ name: 'billfdp.exe', mimeType: 'application/octet-stream' });
  });

  it('may be 10 MB, but neither larger nor empty', async () => {
    const { upload } = await setUp();

    expect(await upload('a.bin', Buffer.alloc(MAX_FILE_BYTES))).toMatchObject({ size: MAX_FILE_BYTES });
    await expect(upload('a.bin', Buffer.alloc(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      status: 413,
      message: 'A file can be at most 10 MB',
    });
    await expect(upload('a.bin', '')).rejects.toMatchObject({ status: 400, message: 'That file is empty' });
  });

  it('goes with one message only, which a retry still answers with', async () => {
    const { agent, path, upload, send } = await setUp();
    const file = await upload();
    const id = randomUUID();

    const note = await send('note', file, { id });

    expect(note).toMatchObject({ body: '', attachments: [file] });
    expect(await agent.get(path)).toMatchObject({ preview: 'label.txt' });
    expect(await send('note', file, { id })).toEqual(note);
    await expect(send('reply', file)).rejects.toMatchObject({ status: 400, field: 'attachmentIds' });
  });

  it('can be sent only by its uploader, in its own conversation', async () => {
    const { agent, manager, visitor, ask, path, upload, send } = await setUp();
    const file = await upload();
    const message = { kind: 'reply', attachmentIds: [file.id] };
    const refusal = { status: 400, field: 'attachmentIds' };

    await expect(manager.post(`${path}/messages`, message)).rejects.toMatchObject(refusal);
    await expect(visitor.post('/messages', message)).rejects.toMatchObject(refusal);
    await expect(agent.post(`${(await ask('Hi')).path}/messages`, message)).rejects.toMatchObject(refusal);
    expect(await send('reply', file)).toMatchObject({ attachments: [file] });
  });

  it('is swept after a month if no message took it', async () => {
    const { agent, id, scope, upload } = await setUp();
    const prepared = await prepareAttachment({
      name: 'a.txt',
      mimeType: 'text/plain',
      bytes: Buffer.from('a'),
    });
    const [unused, used] = await runCommand(
      scope,
      async (tx) => {
        const files = [await storeAttachment(tx, id, prepared), await storeAttachment(tx, id, prepared)];
        await addMessage(tx, id, { kind: 'note', body: '', attachments: [files[1]] });
        return files;
      },
      subDays(Date.now(), 31).toISOString(),
    );
    const recent = await upload();

    await sweepUnusedUploads(server);

    const statuses = [unused, used, recent].map((file) => statusOf(agent, `/attachments/${file.id}`));
    expect(await Promise.all(statuses)).toEqual([404, 200, 200]);
    expect(
      await server.db.selectFrom('files').select('id').where('workspaceId', '=', scope.workspaceId).execute(),
    ).toHaveLength(2);
  });
});

describe('a visitor', () => {
  it("reaches a reply's photo, but not a note's or a draft's, by any route", async () => {
    const { agent, visitor, workspaceId, upload, send } = await setUp();
    const [inReply, inNote, inDraft] = await Promise.all(
      [1, 2, 3].map(async () => upload('a.jpg', await locatedPhoto())),
    );
    await send('reply', inReply);
    await send('note', inNote);
    const reach = ({ id }) =>
      Promise.all([
        statusOf(visitor, `/attachments/${id}`),
        statusOf(visitor, `/attachments/${id}/thumbnail`),
        statusOf(visitor, `/../../workspaces/${workspaceId}/attachments/${id}`),
      ]);

    expect(await reach(inReply)).toEqual([200, 200, 401]);
    expect(await reach(inNote)).toEqual([404, 404, 401]);
    expect(await reach(inDraft)).toEqual([404, 404, 401]);
    expect(JSON.stringify(await visitor.get('/messages'))).not.toContain(inNote.id);
    expect(await statusOf(agent, `/attachments/${inNote.id}`)).toBe(200);
  });

  it('can begin with a photo, which no other visitor or workspace can read', async () => {
    const { agent, enter, visitor: neighbour } = await setUp();
    const visitor = await enter();
    const photo = await visitor.upload('/attachments', 'crack.jpg', await locatedPhoto());
    await visitor.post('/messages', { attachmentIds: [photo.id] });

    const readers = [visitor, agent, neighbour, (await server.team()).owner];
    const statuses = readers.map((reader) => statusOf(reader, `/attachments/${photo.id}`));
    expect(await Promise.all(statuses)).toEqual([200, 200, 404, 404]);
    expect((await metadataAt(agent, `/attachments/${photo.id}`)).exif).toBeUndefined();
  });
});
