import type { CategoryQuery } from '@villa/domain/api/prices';
import type { Month } from '@villa/domain/months';
import { router } from 'expo-router';

export function openPrices(regionCode: string): void {
  router.dismissTo({ pathname: '/prices', params: { regionCode } });
}

export function openDeals(
  { regionCode, category }: CategoryQuery,
  month: Month,
): void {
  router.push({ pathname: '/deals', params: { regionCode, category, month } });
}

export function openBuilding(regionCode: string, lot: string): void {
  router.push({ pathname: '/building', params: { regionCode, lot } });
}

export function openPriceCheck({ regionCode, category }: CategoryQuery): void {
  router.push({ pathname: '/price-check', params: { regionCode, category } });
}
