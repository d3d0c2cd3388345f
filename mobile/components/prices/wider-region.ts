import { findRegion } from '@villa/domain/regions';
import type { TFunction } from 'i18next';
import type { Action } from '@/components/ui/EmptyState';
import type { Format } from '@/utils/format';
import { ownName } from '@/utils/region-names';

/** The way out when a region has too few deals. A province has none. */
export function widerRegionAction(
  regionCode: string,
  onPick: (code: string) => void,
  t: TFunction,
  { language }: Format,
): Action | undefined {
  const widerCode = findRegion(regionCode)?.parentCode;
  if (!widerCode) return undefined;
  return {
    label: t('prices.wider', { region: ownName(widerCode, language) }),
    onPress: () => onPick(widerCode),
  };
}
