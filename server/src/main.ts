import { serve } from './cli/serve';
import { readConfig } from './config';
import { reportFailure } from './process';

await reportFailure(() => serve(readConfig(process.env)));
