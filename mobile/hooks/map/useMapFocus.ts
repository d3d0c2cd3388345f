import { boxAround, type BoundingBox } from '@villa/domain/distance';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { locate, useLocation } from '@/stores/location';
import { SEOUL_CITY_HALL } from '@/utils/map-area';

interface MapFocus {
  focus: BoundingBox;
  moveTo: (area: BoundingBox) => void;
  moveToDevice: () => void;
  /** Stops a position that arrives late from pulling the map away from the user. */
  hold: () => void;
}

const OPENING_VIEW_METRES = 1500;

/** Opens on Seoul City Hall, then moves to the device, or offline to the saved area, until the user takes over. */
export function useMapFocus(savedArea: BoundingBox | undefined): MapFocus {
  const [view, setView] = useState({
    focus: boxAround(SEOUL_CITY_HALL, OPENING_VIEW_METRES),
    held: false,
  });
  if (savedArea && !view.held) setView({ focus: savedArea, held: true });

  useEffect(() => {
    const follow = async (ask: boolean): Promise<void> => {
      const position = await locate({ ask });
      if (position)
        setView((now) =>
          now.held
            ? now
            : { focus: boxAround(position, OPENING_VIEW_METRES), held: false },
        );
    };
    void follow(true);
    // The user may come back from Settings with location allowed.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active' && useLocation.getState().status === 'denied')
        void follow(false);
    });
    return () => returns.remove();
  }, []);

  const moveTo = (focus: BoundingBox): void =>
    setView({ focus: { ...focus }, held: true });
  return {
    focus: view.focus,
    moveTo,
    moveToDevice: () =>
      void locate({ ask: true }).then(
        (position) =>
          position && moveTo(boxAround(position, OPENING_VIEW_METRES)),
      ),
    hold: () => setView((now) => (now.held ? now : { ...now, held: true })),
  };
}
