import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { shopOf } from '../../testing/shop';
import { countLowStock } from '.';

const server = useServer();
const openShop = async (settings) => shopOf(await server.team(settings));
const names = async (member, query) => (await member.get('/products', query)).items.map(({ name }) => name);

describe('products', () => {
  it('acceptance check 2: a created product is in the list, and its barcode finds it', async () => {
    const { manager, agent } = await openShop({ currency: 'JPY' });
    const colleague = await agent.listen();
    const fields = { name: 'Pen', priceCents: 1000, sku: 'PEN-1', barcode: '4006381333931' };

    const pen = await manager.post('/products', fields);

    expect(pen).toEqual({
      ...fields,
      id: pen.id,
      version: 1,
      currency: 'JPY',
      stock: 0,
      lowStockAt: 0,
      images: [],
    });
    expect(await colleague.next('product.updated')).toEqual(pen);
    expect((await agent.get('/products')).items).toEqual([pen]);
    expect((await agent.get('/products', { code: '4006381333931' })).items).toEqual([pen]);
    expect(await names(agent, { code: '12345678' })).toEqual([]);
    expect(await names(agent, { code: '' })).toEqual([]);
  });

  it.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('take %s and %s as one barcode', async (barcode, twin) => {
    const { manager, addProduct } = await openShop();
    await addProduct({ name: 'Tissues', barcode });
    const other = await addProduct();
    const refusal = { status: 409, field: 'barcode', message: '“Tissues” already has this barcode' };

    expect(await names(manager, { code: barcode })).toEqual(['Tissues']);
    expect(await names(manager, { code: twin })).toEqual(['Tissues']);
    await expect(addProduct({ barcode: twin })).rejects.toMatchObject(refusal);
    await expect(manager.patch(`/products/${other.id}`, { barcode: twin })).rejects.toMatchObject(refusal);
  });

  it('are looked up by barcode before SKU, whatever the case', async () => {
    const { agent, addProduct } = await openShop();
    await addProduct({ name: 'By SKU', sku: 'abc1' });
    expect(await names(agent, { code: ' ABC1 ' })).toEqual(['By SKU']);

    await addProduct({ name: 'By barcode', barcode: 'Abc1' });
    expect(await names(agent, { code: 'abc1' })).toEqual(['By barcode']);
    await expect(addProduct({ sku: 'ABC1' })).rejects.toMatchObject({ status: 409, field: 'sku' });
  });

  it('give a barcode to one of many at once, free it on delete, and share it with no other workspace', async () => {
    const { manager, addProduct } = await openShop();
    const tries = await Promise.allSettled(Array.from({ length: 8 }, () => addProduct({ barcode: '5555' })));
    const [winner] = tries.filter(({ value }) => value).map(({ value }) => value);
    expect(tries.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, ...Array(7).fill(409)]);

    await expect((await openShop()).addProduct({ barcode: '5555' })).resolves.toBeDefined();
    await manager.delete(`/products/${winner.id}`);
    await expect(addProduct({ barcode: '5555', sku: winner.sku })).resolves.toBeDefined();
  });

  it('are searched by name, SKU or barcode, and filtered by low stock as Overview counts it', async () => {
    const { agent, addProduct, scope } = await openShop();
    await addProduct({ name: 'Crème pot', sku: 'POT-1', stock: 3, lowStockAt: 3 });
    await addProduct({ name: 'Fern', sku: 'PL-1', barcode: '4006381333931', stock: 4, lowStockAt: 3 });

    expect(await names(agent, { q: 'CREME' })).toEqual(['Crème pot']);
    expect(await names(agent, { q: 'pl-1' })).toEqual(['Fern']);
    expect(await names(agent, { q: '400638' })).toEqual(['Fern']);
    expect(await names(agent, { lowStock: 'true' })).toEqual(['Crème pot']);
    expect(await countLowStock(scope)).toBe(1);
  });

  it('keep a sale when their form is saved after it', async () => {
    const { manager, addProduct, sell } = await openShop();
    const opened = await addProduct({ stock: 3, barcode: '5555' });
    await sell(opened, 2);

    const saved = await manager.patch(`/products/${opened.id}`, { ...opened, name: 'Boston fern' });
    expect(saved).toMatchObject({ name: 'Boston fern', stock: 1, barcode: '5555' });
    expect(await manager.patch(`/products/${opened.id}`, { barcode: '' })).toMatchObject({
      name: 'Boston fern',
      barcode: null,
    });
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ priceCents: 12.5 }, 'priceCents'],
    [{ priceCents: -1 }, 'priceCents'],
    [{ priceCents: 1e30 }, 'priceCents'],
    [{ barcode: 'x'.repeat(257) }, 'barcode'],
    [{ barcode: 'a\nb' }, 'barcode'],
    [{ currency: 'EUR' }, 'currency'],
    [{ lowStockAt: null }, 'lowStockAt'],
  ])('refuse bad input, new or changed (%#)', async (bad, field) => {
    const { manager, addProduct } = await openShop();
    const { id } = await addProduct();

    await expect(addProduct(bad)).rejects.toMatchObject({ status: 400, field });
    await expect(manager.patch(`/products/${id}`, bad)).rejects.toMatchObject({ status: 400, field });
  });

  it('are changed only by a manager of their own workspace', async () => {
    const { agent, manager, addProduct } = await openShop();
    const { id } = await addProduct();
    const stranger = (await openShop()).manager;
    const writes = [
      (member) => member.patch(`/products/${id}`, { name: 'Mine' }),
      (member) => member.post('/stock-moves', { productId: id, delta: 1, reason: 'restock' }),
      (member) => member.patch(`/products/${id}/images`, { imageIds: [] }),
      (member) => member.delete(`/products/${id}`),
    ];

    expect((await stranger.get('/stock-moves', { productId: id })).items).toEqual([]);
    for (const write of writes) {
      await expect(write(agent)).rejects.toMatchObject({ status: 403 });
      await expect(write(stranger)).rejects.toMatchObject({ status: 404 });
      await expect(write(manager)).resolves.toBeDefined();
    }
  });
});

describe('a stock adjustment', () => {
  it('writes a move, and may reach 0 but not pass it', async () => {
    const { manager, addProduct, movesOf, stockOf } = await openShop();
    const fern = await addProduct({ stock: 3 });
    const adjust = (delta) => manager.post('/stock-moves', { productId: fern.id, delta, reason: 'damage' });

    await expect(adjust(-4)).rejects.toMatchObject({
      status: 409,
      message: 'Stock is 3, and cannot go below 0',
    });
    await expect(adjust(0)).rejects.toMatchObject({ status: 400, field: 'delta' });
    const move = await adjust(-3);

    expect(move).toMatchObject({ delta: -3, reason: 'damage', stockAfter: 0, byId: manager.member.id });
    expect(await movesOf(fern)).toMatchObject([move, { delta: 3, reason: 'initial' }]);
    expect(await manager.get(`/stock-moves/${move.id}`)).toEqual(move);
    expect(await stockOf(fern)).toBe(0);
  });

  it('may raise an oversold stock, even if it stays below 0', async () => {
    const { manager, addProduct, sell } = await openShop();
    const fern = await addProduct({ stock: 0 });
    await sell(fern, 5, { allowOversell: true });

    expect(
      await manager.post('/stock-moves', { productId: fern.id, delta: 2, reason: 'restock' }),
    ).toMatchObject({ stockAfter: -3 });
  });
});
