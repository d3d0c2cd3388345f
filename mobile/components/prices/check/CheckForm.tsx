import type { DealType } from '@villa/domain/deals';
import { LISTING_LIMITS } from '@villa/domain/listings';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AreaField } from '@/components/ui/AreaField';
import { MoneyField } from '@/components/ui/MoneyField';
import { NumberField } from '@/components/ui/NumberField';
import { useFormat } from '@/hooks/useFormat';
import type { AskedHome } from '@/utils/prices/links';

interface CheckFormProps {
  dealType: DealType;
  control: Control<AskedHome>;
  onSubmit: () => void;
}

export function CheckForm({
  dealType,
  control,
  onSubmit,
}: CheckFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fields = [
    {
      name: 'areaM2',
      Field: AreaField,
      label: t('prices.check.area'),
      rule: t('prices.check.areaRule', {
        min: format.area(LISTING_LIMITS.minAreaM2),
        max: format.area(LISTING_LIMITS.maxAreaM2),
      }),
    },
    {
      name: 'price',
      Field: MoneyField,
      label: t(`prices.check.amount.${dealType}`),
      rule: t('prices.check.priceRule', {
        max: format.money(LISTING_LIMITS.maxPrice),
      }),
    },
    {
      name: 'builtYear',
      Field: NumberField,
      label: t('prices.check.builtYear'),
      rule: t('prices.check.builtYearRule'),
    },
  ] as const;

  return (
    <>
      {fields.map(({ name, Field, label, rule }) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field: { value, onChange, onBlur, ref }, fieldState }) => (
            <Field
              ref={ref}
              label={label}
              value={value}
              onChange={onChange}
              onBlur={onBlur}
              onSubmitEditing={onSubmit}
              error={fieldState.invalid ? rule : undefined}
            />
          )}
        />
      ))}
    </>
  );
}
