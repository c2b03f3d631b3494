export { fields } from './fields';
export { hostedForm, isOwnAddress, serveForms, type HostedForm, type PageRequest } from './forms';
export { servePageAssets } from './render';
