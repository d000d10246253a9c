export { OTHER_VERSION_CALIBRATION } from './calibration';
export {
  CATALOGUE_EMBEDDING_SIZE,
  computeCatalogueEmbeddings,
} from './catalogueEmbeddings';
export { fuseOtherVersion } from './fuseOtherVersion';
export { matchOtherVersion } from './matchOtherVersion';
