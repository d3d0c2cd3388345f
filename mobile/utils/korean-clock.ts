import { DAY_MS } from '@villa/domain/durations';
import { koreanClock, koreanDay } from '@villa/domain/months';

const CLOCK_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

/** The instant at which Korean clocks show `YYYY-MM-DDTHH:mm`, as ISO text. */
export function fromKoreanClock(clock: string): string {
  return `${clock}:00+09:00`;
}

export function toKoreanClock(instant: Date | string): string {
  return koreanClock(new Date(instant));
}

export function isInstant(text: string): boolean {
  return CLOCK_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
}

export function tomorrowMorning(now: Date): string {
  return fromKoreanClock(
    `${koreanDay(new Date(now.getTime() + DAY_MS))}T10:00`,
  );
}

/** `HH:mm` in Korea. */
export function koreanTime(instant: string): string {
  return toKoreanClock(instant).slice(11);
}
