import type { Notice } from '@villa/domain/api/accounts';
import { listingTitle } from '@villa/domain/listings';
import type { Language } from '@villa/domain/money';

export function noticeTitle(
  { listing, title }: Notice,
  language: Language,
): string {
  return listing ? listingTitle(listing, language) : title;
}
