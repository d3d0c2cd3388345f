import { joiResolver } from '@hookform/resolvers/joi';
import type { CategoryQuery } from '@villa/domain/api/prices';
import { dealTypeOf } from '@villa/domain/categories';
import { neighbourhoodNameOf, regionLabel } from '@villa/domain/regions';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { type AskedHome, askedHomeSchema } from '@/utils/prices/links';
import { CategorySwitch } from '../CategorySwitch';
import { SourceNote } from '../SourceNote';
import { CheckForm } from './CheckForm';
import { CheckResult } from './CheckResult';

interface PriceCheckerProps {
  market: CategoryQuery;
  /** Null until the form has been sent. */
  home: AskedHome | null;
  onChange: (change: Partial<CategoryQuery & AskedHome>) => void;
}

export function PriceChecker({
  market,
  home,
  onChange,
}: PriceCheckerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { control, handleSubmit } = useForm<AskedHome>({
    resolver: joiResolver(askedHomeSchema),
    defaultValues: home ?? {},
  });
  const [isPicking, setIsPicking] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const formHeight = useRef(0);
  const pick = (regionCode: string): void => onChange({ regionCode });

  const showResult = (): void =>
    scroller.current?.scrollTo({ y: formHeight.current });
  const ask = (asked: AskedHome): void => {
    Keyboard.dismiss();
    // Naming the build year clears one that was given before.
    onChange({ builtYear: undefined, ...asked });
    showResult();
  };
  const submit = (): void => void handleSubmit(ask)();

  return (
    <Screen
      scrollRef={scroller}
      footer={<Button label={t('prices.check.submit')} onPress={submit} />}
    >
      <Card
        onLayout={({ nativeEvent }) =>
          (formHeight.current = nativeEvent.layout.height)
        }
      >
        <ListRow
          icon="location-outline"
          title={regionLabel(market.regionCode, language)}
          subtitle={
            neighbourhoodNameOf(market.regionCode)
              ? undefined
              : t('prices.check.narrow')
          }
          onPress={() => setIsPicking(true)}
        />
        <CategorySwitch
          {...market}
          onChange={(category) => onChange({ category })}
        />
        <CheckForm
          dealType={dealTypeOf(market.category)}
          control={control}
          onSubmit={submit}
        />
      </Card>
      {home && (
        <Column gap="lg" onLayout={showResult}>
          <CheckResult asked={{ ...market, ...home }} onPickRegion={pick} />
          <SourceNote />
        </Column>
      )}
      <RegionPicker
        startTyping
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={pick}
      />
    </Screen>
  );
}
