export { wholeMonth } from './cover';
export { type FeedItem, type FeedReply, parseFeedReply } from './feed-reply';
export { type ImportOptions, importPaths } from './import-paths';
export { SAMPLE_NOTICE } from './reading/notice';
export type { SkipReason } from './reading/tally';
export type { DealsReport, FileReport, ImportReport } from './report';
export { storeFeedAnswers } from './store-readings';
export type { StaleCause } from './storing/judge';
export { storeSource } from './storing/store-source';
