import type { NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { lastPriceView } from '@/stores/last-price-view';
import { usePreferences } from '@/stores/preferences';
import {
  FIRST_VIEW,
  type LinkParams,
  type PriceView,
  linkKey,
  linkOfView,
  unitOfLink,
  viewOfLink,
} from '@/utils/prices/view';

export type ChangeView = (change: Partial<PriceView>) => void;

interface PriceViewState {
  view: PriceView;
  /** False while the tab shows the view that it starts with. */
  isChosen: boolean;
  change: ChangeView;
}

/** Changing the address redraws every navigator, so it waits until the chart is on screen. */
const ADDRESS_DELAY_MS = 400;

/** The view on screen. A link sets it, the address follows it, and it is kept for the next start. */
export function usePriceView(): PriceViewState {
  const params = useLocalSearchParams();
  const navigation =
    useNavigation<NavigationProp<Record<string, LinkParams>>>();

  const unit = usePreferences((preferences) => preferences.unit);
  const [chosen, setChosen] = useState(
    () => viewOfLink(params) ?? lastPriceView.getState().view,
  );
  const address = linkKey(params);
  const settledAddress = useRef<string>(null);

  useEffect(() => {
    if (address === settledAddress.current) return;
    settledAddress.current = address;
    const [linkedView, linkedUnit] = [viewOfLink(params), unitOfLink(params)];
    if (linkedView) setChosen(linkedView);
    if (linkedUnit) usePreferences.setState({ unit: linkedUnit });
  }, [address, params]);

  useEffect(() => {
    if (!chosen) return;
    lastPriceView.setState({ view: chosen });
    const link = linkOfView(chosen, unit);
    if (linkKey(link) === address) return;
    const timer = setTimeout(() => {
      settledAddress.current = linkKey(link);
      navigation.setParams(link);
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chosen, unit, address, navigation]);

  const change = useCallback<ChangeView>(
    (next) => setChosen((view) => ({ ...(view ?? FIRST_VIEW), ...next })),
    [],
  );
  return { view: chosen ?? FIRST_VIEW, isChosen: chosen !== null, change };
}
