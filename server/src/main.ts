#!/usr/bin/env node
import { runCli } from './cli';
import { reportFailure } from './process';

await reportFailure(() => runCli(process.argv.slice(2), process.env));
