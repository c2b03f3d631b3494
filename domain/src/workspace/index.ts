export * from './activity';
export * from './auth';
export * from './member';
export * from './overview';
export * from './workspace';
