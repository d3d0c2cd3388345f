export { CONTRACT_KINDS, type SourceMonth } from './cover';
export { storeSource } from './store-source';
