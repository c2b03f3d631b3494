export { AddressRefused } from './addresses';
export { guardedHttp } from './http';
export { pinHost, type PinnedHost } from './pinHost';
