import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_IMAGE_BYTES, MAX_PRODUCT_IMAGES } from '@support/domain';
import { useServer } from '../../testing';
import { shopOf } from '../../testing/shop';

const server = useServer();
const picture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();

async function openGallery() {
  const shop = shopOf(await server.team());
  const { id } = await shop.addProduct();
  const files = server.db.selectFrom('files').select('id').where('workspaceId', '=', shop.workspaceId);
  return {
    ...shop,
    path: `/products/${id}`,
    add: (bytes) => shop.manager.upload(`/products/${id}/images`, 'photo.jpg', bytes, 'image/jpeg'),
    countFiles: async () => (await files.execute()).length,
  };
}

describe("a product's gallery", () => {
  it('resizes a photo, and serves it and its thumbnail to the workspace alone', async () => {
    const { add, agent } = await openGallery();
    const [{ url, thumbnailUrl }] = (await add(await picture(3200, 2400))).images;
    const download = async (path) =>
      sharp(await (await agent.root.fetch('GET', path)).arrayBuffer()).metadata();

    expect(await download(url)).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
    expect(await download(thumbnailUrl)).toMatchObject({ width: 320, height: 240 });
    expect((await server.anonymous.fetch('GET', url)).status).toBe(401);
    expect((await (await server.team()).owner.fetch('GET', url.slice(url.indexOf('/products')))).status).toBe(
      404,
    );
  });

  it('is reordered, even by someone who has not seen its newest photo', async () => {
    const { add, manager, path } = await openGallery();
    await add(await picture());
    await add(await picture());
    const [first, second, third] = (await add(await picture())).images;

    const { images } = await manager.patch(`${path}/images`, { imageIds: [second.id, 'deleted', first.id] });
    expect(images).toEqual([{ ...second, position: 0 }, { ...first, position: 1 }, third]);
  });

  it('leaves no file behind when a photo or the product is deleted', async () => {
    const { add, manager, path, countFiles } = await openGallery();
    await add(await picture());
    const [first, second] = (await add(await picture())).images;
    expect(await countFiles()).toBe(4);

    expect((await manager.delete(`${path}/images/${first.id}`)).images).toEqual([{ ...second, position: 0 }]);
    expect(await countFiles()).toBe(2);
    await manager.delete(path);
    expect(await countFiles()).toBe(0);
  });

  it.each([
    ['text', 'not a picture', 400, /not a picture/],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a picture/],
    ['an empty file', '', 400, /not a picture/],
    ['a file over the limit', Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, /at most 15 MB/],
  ])('refuses %s, and keeps nothing of it', async (_kind, bytes, status, message) => {
    const { add, manager, path, countFiles } = await openGallery();

    await expect(add(bytes)).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
    expect(await manager.get(path)).toMatchObject({ images: [], version: 1 });
    expect(await countFiles()).toBe(0);
  });

  it('stops at its limit when photos arrive at once', async () => {
    const { add, countFiles } = await openGallery();
    const bytes = await picture();
    const tries = await Promise.allSettled(Array.from({ length: MAX_PRODUCT_IMAGES + 2 }, () => add(bytes)));

    expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['gallery_full', 'gallery_full']);
    expect(await countFiles()).toBe(2 * MAX_PRODUCT_IMAGES);
  });
});
