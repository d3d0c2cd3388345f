const M2_PER_PYEONG = 3.3058;

export const AREA_UNITS = ['m2', 'pyeong'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export function areaInUnit(areaM2: number, unit: AreaUnit): number {
  return unit === 'pyeong' ? areaM2 / M2_PER_PYEONG : areaM2;
}

export function areaToM2(area: number, unit: AreaUnit): number {
  return unit === 'pyeong' ? area * M2_PER_PYEONG : area;
}

export function pricePerUnit(wonPerM2: number, unit: AreaUnit): number {
  return wonPerM2 * areaToM2(1, unit);
}
