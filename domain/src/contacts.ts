import { CODE_LENGTH, type Contact } from './api/accounts';

export const MOBILE_PATTERN = /^010\d{8}$/;

/** Drops separators and Korea's country code. The result may still not be a mobile number. */
export function normalisePhone(typed: string): string {
  return (
    typed
      .normalize('NFKC')
      // Address books wrap copied numbers in invisible direction marks, and use typographic dashes.
      .replace(/[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e]/g, '')
      .replace(/^(\+|00)?820?(?=10)/, '0')
  );
}

export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})(\d{4})$/, '$1-$2-$3');
}

/** Reads the one field that takes either: anything with a letter or an @ is meant as an email address. */
export function contactOf(typed: string): Contact {
  return /[@a-z]/i.test(typed.normalize('NFKC'))
    ? { email: typed }
    : { phone: typed };
}

export function addressOf(contact: Contact): string {
  return 'email' in contact ? contact.email : contact.phone;
}

/** The code in what was typed or pasted, which may be the whole message or the terminal's line. */
export function digitsOfCode(typed: string): string {
  const text = typed.normalize('NFKC');
  const runs: string[] = text.match(/\d+/g) ?? [];
  // The last one, because the terminal's line has the address first, and that can hold digits too.
  return (
    runs.filter((run) => run.length === CODE_LENGTH).pop() ??
    runs.join('').slice(0, CODE_LENGTH)
  );
}
