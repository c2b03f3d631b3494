import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { ImapFlow } from 'imapflow';
import { vi } from 'vitest';
import { homeForDaemon } from './daemon';

/** A Dovecot 2.3 of the test's own, without TLS, where any user name signs in with `password`. */
export async function startDovecot(password: string) {
  const { user, group, uid, gid, folder, port } = await homeForDaemon('dovecot');
  const configFile = join(folder, 'dovecot.conf');
  writeFileSync(
    configFile,
    `base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    default_internal_user = ${user}
    default_internal_group = ${group}
    default_login_user = ${user}
    first_valid_uid = ${uid}
    protocols = imap
    listen = 127.0.0.1
    ssl = no
    disable_plaintext_auth = no
    auth_failure_delay = 0
    mail_location = maildir:${folder}/mail/%u
    mail_fsync = never
    passdb {
      driver = static
      args = password=${password}
    }
    userdb {
      driver = static
      args = uid=${uid} gid=${gid}
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
    }
    `,
  );

  async function signedIn<Result>(login: string, work: (client: ImapFlow) => Promise<Result>) {
    const client = new ImapFlow({
      host: '127.0.0.1',
      port,
      auth: { user: login, pass: password },
      logger: false,
    });
    client.on('error', () => undefined);
    await client.connect();
    return work(client).finally(() => client.close());
  }

  let child: ChildProcess | undefined;

  async function start(): Promise<void> {
    const env = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
    child = spawn('dovecot', ['-F', '-c', configFile], { uid, gid, env, detached: true, stdio: 'inherit' });
    await once(child, 'spawn');
    await vi.waitFor(() => signedIn('probe', (client) => client.noop()), 20_000);
  }

  async function stop(): Promise<void> {
    if (!child?.pid) return;
    const exited = once(child, 'exit');
    // The whole group, since sessions outlive the master process.
    process.kill(-child.pid, 'SIGKILL');
    child = undefined;
    await exited;
    rmSync(join(folder, 'run'), { recursive: true, force: true });
  }

  await start();
  return {
    port,
    start,
    stop,
    deliver: (login: string, source: Buffer, arrivedAt?: Date) =>
      signedIn(login, (client) => client.append('INBOX', source, [], arrivedAt)),
    status: (login: string) =>
      signedIn(login, (client) =>
        client.status('INBOX', { uidValidity: true, messages: true, unseen: true }),
      ),
    /** As after a restore from backup: the mail is the same, and every UID is new. Stop the server first. */
    loseIndex(login: string): void {
      const maildir = join(folder, 'mail', login);
      for (const name of readdirSync(maildir)) {
        if (/^dovecot(-uidlist|\..*index)/.test(name)) rmSync(join(maildir, name));
      }
    },
    async remove(): Promise<void> {
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
