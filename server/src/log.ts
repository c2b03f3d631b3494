import { pino, type DestinationStream, type Logger } from 'pino';

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      // Database and HTTP errors carry row values, bodies and headers in their other fields.
      serializers: { err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }) },
    },
    destination,
  );
}
