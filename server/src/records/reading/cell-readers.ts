import {
  resolveAddress,
  resolveFeedAddress,
  type ResolvedAddress,
} from '@villa/domain/regions';
import type { Decode } from '../../tables';
import * as cells from './cells';
import { readContractDay, readMonth } from './dates';

const MAX_REMEMBERED = 50_000;
export const FEED_ADDRESS_JOINT = '|';

const READERS = {
  text: (text: string): string => text,
  whole: cells.readWhole,
  amount: cells.readAmount,
  area: cells.readArea,
  floor: cells.readFloor,
  year: cells.readYear,
  month: readMonth,
  day: readContractDay,
  leaseType: cells.readLeaseType,
  contractKind: cells.readContractKind,
  cancellation: cells.readCancellation,
  buyer: cells.readBuyer,
  dealing: cells.readDealing,
  address: resolveAddress,
  feedAddress: (text: string): ResolvedAddress | null => {
    const [code = '', name = ''] = text.split(FEED_ADDRESS_JOINT);
    return resolveFeedAddress(code, name);
  },
};

/** Each takes a cell as the file holds it. */
export type CellReaders = {
  [Name in keyof typeof READERS]: (
    cell?: string,
  ) => ReturnType<(typeof READERS)[Name]>;
};

const PLAIN_NUMBER = /^[\d.,]*$/;

/** A column has few distinct values, so each is decoded and read once. */
function remembered(
  read: (text: string) => unknown,
  decode: Decode,
): (cell?: string) => unknown {
  const known = new Map<string, unknown>();
  return (cell = '') => {
    let value = known.get(cell);
    if (value === undefined) {
      if (known.size === MAX_REMEMBERED) known.clear();
      value = read(PLAIN_NUMBER.test(cell) ? cell : cells.tidy(decode(cell)));
      known.set(cell, value);
    }
    return value;
  };
}

const readersByEncoding = new WeakMap<Decode, CellReaders>();

export function cellReaders(decode: Decode): CellReaders {
  const readers =
    readersByEncoding.get(decode) ??
    (Object.fromEntries(
      Object.entries(READERS).map(([name, read]) => [
        name,
        remembered(read, decode),
      ]),
    ) as CellReaders);
  readersByEncoding.set(decode, readers);
  return readers;
}
