import { describe, expect, it, onTestFinished } from 'vitest';
import { useServer } from '../../testing';
import { assistedShop, workIsDone } from '../../testing/assistant';
import { ALLOW_LOOPBACK } from '../../testing/gateway';
import { serveLocally } from '../../testing/localServer';

const server = useServer(ALLOW_LOOPBACK);

const HELP_PAGE = `<!doctype html><html><head><title>Help</title><script>track()</script></head><body>
  <nav><a href="/">Home</a> <a href="/cart">Cart</a></nav>
  <article>
    <h2>Returns</h2><p>You can return a café table within 30 days of delivery, for a full refund.</p>
    <h2>Shipping</h2><p>Standard shipping costs $6, and it takes three to five working days.</p>
  </article></body></html>`;

async function serveSite(answer) {
  const site = await serveLocally(answer);
  onTestFinished(site.close);
  return site.url;
}

async function addSource(team, kind, content) {
  const { id } = await team.manager.post('/knowledge-sources', { kind, title: 'Help', content });
  await workIsDone(team);
  return team.manager.get(`/knowledge-sources/${id}`);
}

describe('a text source', () => {
  it('goes from indexing to ready, live', async () => {
    const team = await server.team();
    const owner = await team.owner.listen();
    await addSource(team, 'text', '# Returns\nWithin 30 days.\n# Hours\nWe close at 6.');

    expect(await owner.next('knowledgeSource.updated')).toMatchObject({ state: 'indexing' });
    expect(await owner.next('knowledgeSource.updated')).toMatchObject({ state: 'ready', passageCount: 2 });
  });

  it('may hold 500,000 characters of any script, and no more', async () => {
    const team = await server.team();
    const content = '返品は三十日以内。\n'.repeat(50_000).slice(0, -1).padEnd(500_000, '。');

    expect(await addSource(team, 'text', content)).toMatchObject({ state: 'ready', content });
    await expect(addSource(team, 'text', `${content}。`)).rejects.toMatchObject({
      field: 'content',
      message: 'Text can be at most 500,000 characters',
    });
  });

  it('is answered from as it is after an edit, and never once it is deleted', async () => {
    const { manager, sources, ask, suggestionAt } = await assistedShop(await server.team());
    const returns = `/knowledge-sources/${sources[0].id}`;
    await manager.patch(returns, { content: 'You can return any item within 60 days.' });
    await suggestionAt((await ask('Hello')).path);
    const { suggestion, path } = await ask('Can I return an item?');
    expect(suggestion.body).toContain('60 days');

    await manager.delete(returns);

    expect(await suggestionAt(path)).toBeUndefined();
    expect((await ask('Can I return an item?')).suggestion).toMatchObject({ citations: [] });
    await expect(
      manager.get(`/knowledge-passages/${suggestion.citations[0].passageId}`),
    ).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a URL source', () => {
  it('takes the readable text under its headings, after a redirect and in the page’s own charset', async () => {
    const shop = await assistedShop(await server.team(), {}, {});
    const url = await serveSite((request, response) =>
      request.url === '/'
        ? response.writeHead(302, { location: '/help' }).end()
        : response
            .writeHead(200, { 'content-type': 'text/html; charset=iso-8859-1' })
            .end(HELP_PAGE, 'latin1'),
    );

    const source = await addSource(shop, 'url', url);
    await shop.manager.patch(shop.assistantPath, { sourceIds: [source.id] });

    expect(source).toMatchObject({ state: 'ready', passageCount: 2 });
    expect((await shop.ask('Can I return a table?')).suggestion).toMatchObject({
      body: 'Hi,\n\nYou can return a café table within 30 days of delivery, for a full refund.',
      citations: [{ heading: 'Returns' }],
    });
  });

  it.each([
    ['status 503', (response) => response.writeHead(503).end()],
    ['larger than 5 MB', (response) => response.end('x'.repeat(5 * 1024 * 1024 + 1))],
    ['not a web page', (response) => response.writeHead(200, { 'content-type': 'image/png' }).end()],
    ['redirects too many times', (response) => response.writeHead(302, { location: '/' }).end()],
  ])('fails with the reason "%s", and is ready after a retry', async (reason, fail) => {
    const team = await server.team();
    let answer = fail;
    const source = await addSource(team, 'url', await serveSite((_request, response) => answer(response)));
    expect(source).toMatchObject({ state: 'failed', failureReason: expect.stringContaining(reason) });

    answer = (response) => response.end(HELP_PAGE);
    await team.manager.post(`/knowledge-sources/${source.id}/retry`);
    await expect
      .poll(() => team.manager.get(`/knowledge-sources/${source.id}`))
      .toMatchObject({ state: 'ready', failureReason: null });
  });

  it.each(['file:///help.txt', 'ftp://127.0.0.1/help', 'help'])('cannot be %s', async (address) => {
    await expect(addSource(await server.team(), 'url', address)).rejects.toMatchObject({ field: 'content' });
  });

  describe('with no private range allowed', () => {
    const guarded = useServer();

    it('is not fetched from this machine', async () => {
      let requests = 0;
      const url = await serveSite((_request, response) => response.end(String(++requests)));

      const source = await addSource(await guarded.team(), 'url', url);

      expect(source).toMatchObject({
        state: 'failed',
        failureReason: expect.stringMatching(/private|public/),
      });
      expect(requests).toBe(0);
    });
  });
});
