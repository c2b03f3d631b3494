export * from './activity';
export * from './auth';
export * from './invitation';
export * from './member';
export * from './overview';
export * from './region';
export * from './workspace';
