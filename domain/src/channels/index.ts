export * from './api';
export * from './channel';
export * from './gateway';
export * from './mailbox';
