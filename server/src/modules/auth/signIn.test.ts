import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TestClient, useServer } from '../../testing';
import { beginSignIn, visit } from '../../testing/pages';
import { createUser, hashPassword, issueCode } from '.';
import { sweepExpired } from './sessions';

const EXPO_GO = 'exp://192.168.1.20:8081/--/signed-in';
const FAILED = 'Sign-in failed, try again';
const PAST = '2020-01-01T00:00:00.000Z';
const server = useServer({ extraReturnUrls: [EXPO_GO], trustedProxies: ['127.0.0.1'] });

async function newAccount(password = 'crème brûlée') {
  const email = `${randomUUID()}@shop.example`;
  const { id } = await createUser(server, {
    name: 'Ines',
    email,
    passwordHash: await hashPassword(password),
  });
  return { id, credentials: { email, password } };
}

async function grantFor(credentials) {
  const { url, codeVerifier } = beginSignIn(server.url);
  const { next } = await visit(url, credentials);
  return { code: next?.searchParams.get('code'), codeVerifier };
}

const trade = (grant) => server.anonymous.post('/auth/session', grant);
const signIn = async (credentials) =>
  new TestClient(server.url, (await trade(await grantFor(credentials))).token);
const tryFrom = (address, credentials) =>
  visit(beginSignIn(server.url).url, credentials, { 'x-forwarded-for': address });

describe('hosted sign-in', () => {
  it('takes the address in any case and the password however its accents are composed', async () => {
    const { id, credentials } = await newAccount();
    const user = await signIn({
      email: ` ${credentials.email.toUpperCase()} `,
      password: credentials.password.normalize('NFD'),
    });
    expect(await user.get('/me')).toEqual({ id, name: 'Ines', email: credentials.email });

    await user.post('/auth/signout');
    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('stores the password with argon2id, and no token as it is', async () => {
    const { id, credentials } = await newAccount();
    const { token } = await signIn(credentials);
    const stored = await server.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id')
      .selectAll()
      .where('users.id', '=', id)
      .executeTakeFirstOrThrow();

    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  it('answers a wrong password and an unknown address alike, keeping the address but not the password', async () => {
    const { credentials } = await newAccount();
    const stranger = `${randomUUID()}@shop.example`;
    const { url } = beginSignIn(server.url);
    const wrong = await visit(url, { ...credentials, password: 'not the one' });
    const unknown = await visit(url, { email: stranger, password: 'not the one' });

    expect(wrong.html).toContain(FAILED);
    expect(wrong.html).toContain(`value="${credentials.email}"`);
    expect(wrong.html).not.toContain('not the one');
    expect([unknown.status, unknown.html.replace(stranger, credentials.email)]).toEqual([
      wrong.status,
      wrong.html,
    ]);
  });

  it('shows what was typed as text', async () => {
    const { html } = await visit(beginSignIn(server.url).url, { email: '"><b>bold', password: 'x' });
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;bold"');
  });

  it('gives a code that works once, only with its verifier and only while fresh', async () => {
    const { credentials } = await newAccount();
    const refusal = { status: 401, message: FAILED };

    const grant = await grantFor(credentials);
    const twins = await Promise.allSettled([trade(grant), trade(grant)]);
    expect(twins.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

    await expect(trade({ ...(await grantFor(credentials)), codeVerifier: 'a guess' })).rejects.toMatchObject(
      refusal,
    );

    const stale = await grantFor(credentials);
    await server.db.updateTable('oneTimeCodes').set({ expiresAt: PAST }).execute();
    await expect(trade(stale)).rejects.toMatchObject(refusal);
  });

  it('takes no role in place of a code, as only the stand-in does', async () => {
    await expect(trade({ role: 'owner' })).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    ['support-workspace://signed-in', "form-action 'self' support-workspace:"],
    [EXPO_GO, "form-action 'self' exp:"],
  ])('returns to %s, which the content policy allows', async (returnTo, policy) => {
    const { url } = beginSignIn(server.url, returnTo);
    expect((await visit(url)).headers.get('content-security-policy')).toContain(policy);

    const { next } = await visit(url, (await newAccount()).credentials);
    expect(next.href).toMatch(`${returnTo}?code=`);
    expect(next.searchParams.get('state')).toBe('a&b');
  });

  it.each([
    'https://elsewhere.example/app/signed-in',
    'exp://192.168.1.99:8081/--/signed-in',
    'OWN/chat/page',
    'OWN/app/signed-in#',
    'OWN@elsewhere.example/app/signed-in',
    '/app/signed-in',
  ])('sends no code to %s, even with the right password', async (returnTo) => {
    const { url } = beginSignIn(server.url, returnTo.replace('OWN', server.url));
    expect(await visit(url, (await newAccount()).credentials)).toMatchObject({
      status: 400,
      next: undefined,
    });
  });

  it('takes the form from its own page only', async () => {
    const { credentials } = await newAccount();
    const { url } = beginSignIn(server.url);
    expect((await visit(url, credentials, { origin: 'https://elsewhere.example' })).status).toBe(403);
    expect((await visit(url, credentials, { origin: server.url })).status).toBe(303);
  });

  it('stops guesses at one account after ten from any addresses, until the count expires', async () => {
    const { credentials } = await newAccount();
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        tryFrom(`203.0.113.${n}`, { ...credentials, password: 'a guess' }),
      ),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await tryFrom('203.0.113.99', credentials)).toMatchObject({
      status: 429,
      html: expect.stringContaining('Too many'),
    });

    await server.db.updateTable('passwordAttempts').set({ expiresAt: PAST }).execute();
    await sweepExpired(server);
    expect((await tryFrom('203.0.113.99', credentials)).status).toBe(303);
  });

  it('stops guesses from one address after fifty, and lets others in', async () => {
    const { credentials } = await newAccount();
    await Promise.all(
      Array.from({ length: 50 }, (_, n) =>
        tryFrom('198.51.100.1', { email: `${n}@shop.example`, password: 'a guess' }),
      ),
    );

    expect((await tryFrom('198.51.100.1', credentials)).status).toBe(429);
    expect((await tryFrom('198.51.100.2', credentials)).status).toBe(303);
  });
});

describe('changing a password', () => {
  it('needs the current one, ends the other sign-ins and unused codes, and can be retried', async () => {
    const { credentials } = await newAccount();
    const [laptop, phone, unused] = [
      await signIn(credentials),
      await signIn(credentials),
      await grantFor(credentials),
    ];
    const change = (currentPassword) =>
      laptop.post(
        '/me/password',
        { currentPassword, newPassword: 'a longer one' },
        { 'idempotency-key': 'one' },
      );

    await expect(change('a guess')).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
    await expect(phone.get('/me')).resolves.toBeDefined();

    await change(credentials.password);
    await expect(change(credentials.password)).resolves.toBeNull();
    await expect(laptop.get('/me')).resolves.toBeDefined();
    await expect(phone.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(trade(unused)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(credentials)).rejects.toBeDefined();
    await expect(signIn({ ...credentials, password: 'a longer one' })).resolves.toBeDefined();
  });
});

describe('the sweep', () => {
  it('removes expired sessions and codes, and closes only their sockets', async () => {
    const { agent, manager } = await server.team();
    const [leaving, staying] = [await agent.listen(), await manager.listen()];
    const { id: userId } = await agent.root.get('/me');
    await issueCode(server, 'welcome', { userId });
    const tables = ['sessions', 'oneTimeCodes'] as const;
    for (const table of tables)
      await server.db.updateTable(table).set({ expiresAt: PAST }).where('userId', '=', userId).execute();

    await sweepExpired(server);
    await sweepExpired(server);

    await expect.poll(() => leaving.socket.connected).toBe(false);
    for (const table of tables)
      expect(await server.db.selectFrom(table).select('id').where('userId', '=', userId).execute()).toEqual(
        [],
      );
    await manager.patch('/members/me', { notifyNewOrders: true });
    expect(await staying.next('member.updated')).toMatchObject({ id: manager.member.id });
  });
});
