import { CATEGORIES, categoriesOffered } from '@villa/domain/categories';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '@/hooks/prices/useSettled';
import { PriceAnswer, type PriceAnswerProps } from './PriceAnswer';

const styles = StyleSheet.create({ waiting: { display: 'none' } });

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
    <>
      {CATEGORIES.map((each) => {
        const view = each === category ? current : settled;
        if (!view || !categoriesOffered(view.regionCode).includes(each))
          return null;
        return (
          <View key={each} style={each !== category && styles.waiting}>
            <PriceAnswer {...view} {...handlers} category={each} />
          </View>
        );
      })}
    </>
  );
}
