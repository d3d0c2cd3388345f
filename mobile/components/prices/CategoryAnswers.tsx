import { CATEGORIES, categoriesOffered } from '@villa/domain/categories';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSettled } from '@/hooks/prices/useSettled';
import { Covered } from './Covered';
import { PriceAnswer, type PriceAnswerProps } from './PriceAnswer';

/** Shows one category's answer, and draws the others out of sight, so that a switch only uncovers one. */
export function CategoryAnswers({
  regionCode,
  category,
  range,
  overlay,
  ...handlers
}: PriceAnswerProps): ReactElement {
  const current = useMemo(
    () => ({ regionCode, range, overlay }),
    [regionCode, range, overlay],
  );
  const settled = useSettled(current);
  return (
    <View>
      {CATEGORIES.map((each) => {
        const view = each === category ? current : settled;
        if (!view || !categoriesOffered(view.regionCode).includes(each))
          return null;
        return (
          <Covered key={each} isCovered={each !== category}>
            <PriceAnswer {...view} {...handlers} category={each} />
          </Covered>
        );
      })}
    </View>
  );
}
