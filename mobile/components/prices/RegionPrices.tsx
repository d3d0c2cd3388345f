import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePrices } from '@/hooks/prices/usePrices';
import type { ChangeView } from '@/hooks/prices/usePriceView';
import { useSettled } from '@/hooks/prices/useSettled';
import { type PriceView, offeredCategory } from '@/utils/prices/view';
import { CategoryAnswers } from './CategoryAnswers';
import { CategorySwitch } from './CategorySwitch';
import { Insights } from './insights/Insights';

interface RegionPricesProps {
  view: PriceView;
  onChange: ChangeView;
  onPickRegion: (code: string) => void;
}

export function RegionPrices({
  view,
  onChange,
  onPickRegion,
}: RegionPricesProps): ReactElement {
  const { t } = useTranslation();
  const { regionCode, range } = view;
  const category = offeredCategory(regionCode, view.category);
  const query = usePrices({ regionCode, category }, range);
  const belowFold = useSettled(query.data);
  return (
    <Column gap="lg">
      <Column>
        <CategorySwitch
          regionCode={regionCode}
          category={category}
          onChange={(next) => onChange({ category: next })}
        />
        {view.category === 'new_presale' && (
          <Text variant="caption" color="secondary">
            {t(
              category === 'new_presale'
                ? 'prices.category.presaleNote'
                : 'prices.category.capitalOnly',
            )}
          </Text>
        )}
        <CategoryAnswers
          {...view}
          category={category}
          onChange={onChange}
          onPickRegion={onPickRegion}
        />
      </Column>
      {belowFold?.month && (
        <Insights prices={belowFold} onPickRegion={onPickRegion} />
      )}
    </Column>
  );
}
