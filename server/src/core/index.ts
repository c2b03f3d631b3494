export { readmit, runCommand } from './command';
export { deleteFiles, readFile, storeFile, type StoredFile } from './files';
export { renderPhoto, type Photo } from './photos';
export * from './refusal';
export { rooms } from './rooms';
export * from './scope';
export { hashToken, loadSecrets, newToken, type Secrets } from './secrets';
