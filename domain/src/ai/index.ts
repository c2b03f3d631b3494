export * from './assistant';
export * from './knowledge';
export * from './suggestion';
