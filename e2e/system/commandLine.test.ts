import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { jsonClient } from '../support/api';
import { newPostgresDatabase, runCommandLine, scratchFolder, serveForTest } from '../support/commandLine';
import { OWNER, setUpByHttp, signInByHttp } from '../support/owner';

const oneLine = (pattern: string) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${pattern}.*\n$`)),
});
const keyIn = (folder: string) => readFileSync(join(folder, 'secret.key'), 'utf8');

describe('starting', () => {
  it('explains a taken port, a folder in use, a bad setting or a wrong command in one line', async () => {
    const DATA_DIR = scratchFolder();
    const { url } = await serveForTest({ DATA_DIR });
    const elsewhere = { DATA_DIR: scratchFolder() };

    expect(await runCommandLine([], { ...elsewhere, PORT: new URL(url).port })).toEqual(oneLine('is taken'));
    expect(await runCommandLine([], { DATA_DIR })).toEqual(oneLine('Another server'));
    expect(await runCommandLine([], { ...elsewhere, PORT: 'eighty' })).toEqual(oneLine('PORT must be'));
    expect(await runCommandLine(['bakup'], elsewhere)).toEqual(oneLine('no command'));
    expect(await runCommandLine(['backup'], elsewhere)).toEqual(oneLine('takes FILE'));
    expect(await runCommandLine(['--help'], elsewhere)).toEqual({
      code: 0,
      output: expect.stringContaining('reset-password'),
    });
    expect(await jsonClient(url).get('/health')).toEqual({ status: 'ok', isStandIn: false });
  });

  it('prints a set-up link only until there is an owner', async () => {
    const env = { DATA_DIR: scratchFolder() };
    const first = await serveForTest(env);
    await setUpByHttp(first);
    await first.stop();

    expect(first.child.exitCode).toBe(0);
    expect((await serveForTest(env)).output()).not.toContain('/set-up/');
  });

  it('refuses a database from a newer version, and leaves it untouched', async () => {
    const DATA_DIR = scratchFolder();
    await (await serveForTest({ DATA_DIR })).stop();
    const file = join(DATA_DIR, 'workspace.sqlite');
    new Database(file)
      .exec("insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')")
      .close();
    const before = readFileSync(file);

    expect(await runCommandLine([], { DATA_DIR })).toEqual(oneLine('newer version'));
    expect(readFileSync(file).equals(before)).toBe(true);
  });
});

describe.each([
  ['SQLite', () => undefined],
  ['PostgreSQL', newPostgresDatabase],
])('on %s', (_name, newDatabase) => {
  const newPlace = async () => ({ DATA_DIR: scratchFolder(), DATABASE_URL: await newDatabase() });

  it('a backup taken amid writes restores one moment, with the key, and never over other data', async () => {
    const [source, target, file] = [
      await newPlace(),
      await newPlace(),
      join(scratchFolder(), 'backup.tar.gz'),
    ];
    const owner = await setUpByHttp(await serveForTest(source));
    let written = 0;
    const write = () => owner.post('/saved-replies', { title: String(++written), body: 'Hello' });
    await write();

    let isDone = false;
    const backup = runCommandLine(['backup', file], source).finally(() => (isDone = true));
    while (!isDone) await write();
    expect(await backup).toMatchObject({ code: 0 });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(await runCommandLine(['backup', file], source)).toEqual(oneLine('already exists'));

    expect(await runCommandLine(['restore', file], target)).toMatchObject({ code: 0 });
    expect(await runCommandLine(['restore', file], target)).toEqual(oneLine('already'));
    expect(keyIn(target.DATA_DIR)).toBe(keyIn(source.DATA_DIR));

    // A reply and its activity entry are one transaction, so the newest of each must agree.
    const restored = await signInByHttp((await serveForTest(target)).url);
    const [[reply], [entry]] = [
      (await restored.get('/saved-replies')).items,
      (await restored.get('/activity')).items,
    ];
    expect(entry.targetId).toBe(reply.id);
  });

  it('reset-password replaces the password and ends the sign-ins, while the server runs', async () => {
    const env = await newPlace();
    const server = await serveForTest(env);
    const before = await setUpByHttp(server);
    expect(await runCommandLine(['reset-password', 'nobody@shop.example'], env)).toEqual(oneLine('No user'));

    const { output } = await runCommandLine(['reset-password', OWNER.email.toUpperCase()], env);

    await expect(before.get('')).rejects.toThrow('401');
    await expect(signInByHttp(server.url)).rejects.toThrow('401');
    await expect(
      signInByHttp(server.url, { ...OWNER, password: / is (\w+)/.exec(output)[1] }),
    ).resolves.toBeDefined();
  });
});

describe('restore --force', () => {
  it('moves the present data aside, but not under a running server or for a damaged backup', async () => {
    const env = { DATA_DIR: scratchFolder() };
    const [file, damaged] = ['backup.tar.gz', 'damaged.tar.gz'].map((name) => join(scratchFolder(), name));
    const server = await serveForTest(env);
    await runCommandLine(['backup', file], env);
    writeFileSync(damaged, readFileSync(file).subarray(0, -500));
    const movedAside = () => readdirSync(env.DATA_DIR).filter((name) => name.startsWith('replaced-'));

    expect(await runCommandLine(['restore', file, '--force'], env)).toEqual(oneLine('Another server'));
    await server.stop();
    expect(await runCommandLine(['restore', damaged, '--force'], env)).toEqual(oneLine('damaged'));
    expect(movedAside()).toEqual([]);

    expect(await runCommandLine(['restore', file, '--force'], env)).toMatchObject({ code: 0 });
    expect(readdirSync(join(env.DATA_DIR, movedAside()[0]))).toEqual(['secret.key', 'workspace.sqlite']);
  });
});
