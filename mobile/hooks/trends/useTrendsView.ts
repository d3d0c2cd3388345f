import { lastFullMonth } from '@villa/domain/months';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { paramsOf, viewFromParams, type TrendsView } from '@/utils/trends/view';

export type ChangeView = (changes: Partial<TrendsView>) => void;

/** The view lives in the route's parameters, so that the address is always a link to it. */
export function useTrendsView(): [TrendsView, ChangeView] {
  const params = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const change = useCallback<ChangeView>(
    (changes) => navigation.setParams(paramsOf(changes)),
    [navigation],
  );
  return [viewFromParams(params, lastFullMonth(new Date())), change];
}
