export { DeviceCamera as Camera } from './DeviceCamera';
