import type { Config } from '../config';
import { issueSetUpLink } from '../modules/onboarding';
import { stopOnSignal } from '../process';
import { startServer, type RunningServer } from '../server';

export async function serve(config: Config): Promise<RunningServer> {
  const server = await startServer(config);
  stopOnSignal(server);

  const setUpLink = await issueSetUpLink(server);
  const lines = [
    `Support Workspace is running at ${server.services.origin()}`,
    `Data folder: ${config.dataDir}`,
  ];
  if (setUpLink) lines.push(`\nCreate the first account with this one-time link:\n${setUpLink}`);
  // One write, so that whoever waits for the address has the link too.
  console.log(lines.join('\n'));
  return server;
}
