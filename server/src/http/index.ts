export { createApi, registerRoute } from './api';
export { registerAssets, sendAsset } from './assets';
export { bearerToken, ID_PATTERN, type Gate } from './gate';
export { contentPolicy } from './headers';
export { earlierAnswer, forgetExpiredKeys, once } from './idempotency';
export * from './route';
export { sendFile, type Upload } from './upload';
