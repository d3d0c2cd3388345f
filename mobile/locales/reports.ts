import type { Translation } from './translation';

export const en = {};

export const ko: Translation<typeof en> = {};
