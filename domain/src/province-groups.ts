import type { DataStatus } from './api/status';

export type ProvinceGroup = Omit<
  DataStatus['provinces'][number],
  'regionCode'
> & { regionCodes: string[] };

/** Provinces that hold the same months, together: after nationwide downloads that is one group. */
export function groupProvinces(
  provinces: DataStatus['provinces'],
): ProvinceGroup[] {
  const groups = new Map<string, ProvinceGroup>();
  for (const { regionCode, ...held } of provinces) {
    const key = JSON.stringify(held);
    groups.set(key, {
      ...held,
      regionCodes: [...(groups.get(key)?.regionCodes ?? []), regionCode],
    });
  }
  return [...groups.values()];
}
