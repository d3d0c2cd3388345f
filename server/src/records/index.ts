export { type SourceMonth, wholeMonth } from './cover';
export { type FeedItem, type FeedReply, parseFeedReply } from './feed-reply';
export { type ImportOptions, importPaths } from './import-paths';
export type { SkipReason } from './reading/tally';
export type { DealsReport, FileReport, ImportReport } from './report';
export { type FeedAnswer, storeFeedAnswer } from './store-reading';
export type { StaleCause } from './storing/judge';
export { storeSource } from './storing/store-source';
