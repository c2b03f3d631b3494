const hasCode = (error: unknown, codes: unknown[]) =>
  error instanceof Error && 'code' in error && codes.includes(error.code);

export const isUniqueViolation = (error: unknown): boolean =>
  hasCode(error, ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY']);

export const isDeadlock = (error: unknown): boolean => hasCode(error, ['40P01']);
