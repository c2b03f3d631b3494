export { AddressRefused } from './addresses';
export { explainFailure } from './explain';
export { guardedHttp } from './http';
export { pinHost, type PinnedHost } from './pinHost';
