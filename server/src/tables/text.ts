import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { alreadyDecoded, type Decode } from './sheet';

/** Bytes in which an ASCII byte that is not a letter always stands for itself, so they can be cut at any line end. */
export interface Text {
  bytes: Buffer;
  read(start?: number, end?: number): string;
  /** Finishes what `read` gave. */
  decode: Decode;
}

const UTF8_MARK = 'efbbbf';
const UTF16_MARKS = ['fffe', 'feff'];

// Node's own 'euc-kr' decoder garbles syllables such as 똠.
const decodeCp949: Decode = (cell) =>
  /[\x80-\xff]/.test(cell)
    ? iconv.decode(Buffer.from(cell, 'latin1'), 'cp949')
    : cell;

function utf8Text(bytes: Buffer): Text {
  return {
    bytes,
    read: (start, end) => bytes.toString('utf8', start, end),
    decode: alreadyDecoded,
  };
}

/**
 * A file in UTF-8, UTF-16 or CP949. CP949 is read as one character a byte and decoded cell by cell,
 * since most cells repeat or go unread.
 */
export function textOf(bytes: Buffer): Text {
  if (UTF16_MARKS.includes(bytes.toString('hex', 0, 2)))
    return utf8Text(Buffer.from(iconv.decode(bytes, 'utf16')));
  if (bytes.toString('hex', 0, 3) === UTF8_MARK)
    return utf8Text(bytes.subarray(3));
  // The last line may be cut inside a character.
  if (isUtf8(bytes.subarray(0, bytes.lastIndexOf('\n') + 1 || undefined)))
    return utf8Text(bytes);
  return {
    bytes,
    read: (start, end) => bytes.toString('latin1', start, end),
    decode: decodeCp949,
  };
}

/** The marks that a wrong encoding leaves: replacement characters, those saved again, and runs of Latin-1 or `?`. */
export function looksGarbled(text: string): boolean {
  return /\ufffd|占쏙|[\u00a1-\u00ff]{4}|\?{3}/.test(text);
}
