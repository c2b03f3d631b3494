export * from './attachment';
export * from './conversation';
export * from './customer';
export * from './message';
export * from './presence';
export * from './savedReply';
