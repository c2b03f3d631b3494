import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import axios from 'axios';

/** The real server, in memory, for one test file. */
export function standInForFile() {
  let child;
  const http = (path, token) => {
    const client = axios.create({
      baseURL: standIn.url + path,
      headers: token && { authorization: `Bearer ${token}` },
    });
    client.interceptors.response.use(({ data }) => data);
    return client;
  };

  const standIn = {
    url: '',
    /** Takes `delayMs`, `offline` and `status`. */
    setFaults: (faults) => http('').post('/stand-in/faults', faults),

    /** REST as the fixed member of a role, with paths below the sample shop. */
    async apiAs(role) {
      const { token } = await http('').post('/auth/session', { role });
      const { items } = await http('', token).get('/workspaces');
      return http(`/workspaces/${items[0].id}`, token);
    },

    /** A new web chat visitor of the sample shop, with paths below the channel's. */
    async visitor(details) {
      const { items } = await (await standIn.apiAs('manager')).get('/channels');
      const chat = `/chat/${items.find(({ type }) => type === 'web_chat').id}`;
      return http(chat, (await http(chat).post('/visitors', details)).token);
    },
  };

  beforeAll(async () => {
    child = spawn(process.execPath, ['--import', 'tsx', 'server/src/stand-in/main.ts'], {
      cwd: resolve(__dirname, '../..'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    standIn.url = await new Promise((resolveUrl, reject) => {
      child.stdout.on('data', (chunk) => {
        const address = /is running at (\S+)/.exec(chunk)?.[1];
        if (address) resolveUrl(address);
      });
      child.once('exit', () => reject(new Error('The stand-in did not start')));
    });
  });
  afterEach(() => standIn.setFaults({ delayMs: 0, offline: false, status: null }));
  afterAll(() => child.kill('SIGKILL') && once(child, 'exit'));
  return standIn;
}
