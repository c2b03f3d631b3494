import { readConfig } from './config';
import { runUntilStopped } from './process';
import { startServer } from './server';

await runUntilStopped(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config);
  console.log(`Support Workspace is running at ${server.services.origin()}`);
  console.log(`Data folder: ${config.dataDir}`);
  return server;
});
