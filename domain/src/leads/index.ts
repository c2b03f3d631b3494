export * from './contact';
export * from './lead';
