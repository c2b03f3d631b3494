export * from './collection';
export * from './endpoint';
export * from './event';
