import type { Contact } from './api/accounts';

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
