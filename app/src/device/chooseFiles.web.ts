export { pickDocuments as chooseFiles } from './pickFiles';
