import type { ColorName } from '@/constants/theme';

export const TONES = {
  neutral: { fill: 'muted', ink: 'text' },
  info: { fill: 'brandTint', ink: 'brandText' },
  caution: { fill: 'cautionTint', ink: 'caution' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
