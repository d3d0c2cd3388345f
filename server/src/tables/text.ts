import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { alreadyDecoded, type Decode } from './sheet';

const LINE_FEED = 0x0a;
const MARKED_ENCODINGS: Record<string, string> = {
  fffe: 'utf16le',
  feff: 'utf16be',
  efbb: 'utf8',
};

// Node's own 'euc-kr' decoder garbles syllables such as 똠.
const decodeCp949: Decode = (cell) =>
  /[\x80-\xff]/.test(cell)
    ? iconv.decode(Buffer.from(cell, 'latin1'), 'cp949')
    : cell;

/**
 * The text of a file in UTF-8, UTF-16 or CP949. CP949 is left as one character a byte, to be decoded
 * cell by cell: no separator, quote or digit can be part of its syllables, and most cells repeat or go unread.
 */
export function readText(bytes: Buffer): { text: string; decode: Decode } {
  // The last line may be cut inside a character.
  const wholeLines = bytes.subarray(
    0,
    bytes.lastIndexOf(LINE_FEED) + 1 || undefined,
  );
  const encoding =
    MARKED_ENCODINGS[bytes.toString('hex', 0, 2)] ??
    (isUtf8(wholeLines) && 'utf8');
  return encoding
    ? { text: iconv.decode(bytes, encoding), decode: alreadyDecoded }
    : { text: bytes.toString('latin1'), decode: decodeCp949 };
}

/** The marks that a wrong encoding leaves: replacement characters, those saved again, and runs of Latin-1 or `?`. */
export function looksGarbled(text: string): boolean {
  return /\ufffd|占쏙|[\u00a1-\u00ff]{4}|\?{3}/.test(text);
}
