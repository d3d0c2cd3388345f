import {
  LISTING_DEAL_TYPES,
  type ListingDealType,
} from '@villa/domain/api/listings';
import { THEMES, type Theme } from '@villa/domain/themes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { toggled } from '@/utils/toggle';

interface PillsProps<Value> {
  value: Value[];
  onChange: (value: Value[]) => void;
}

export function DealTypePills({
  value,
  onChange,
}: PillsProps<ListingDealType>): ReactElement[] {
  const { t } = useTranslation();
  return LISTING_DEAL_TYPES.map((type) => (
    <Pill
      key={type}
      label={t(`listings.dealType.${type}`)}
      selected={value.includes(type)}
      onPress={() => onChange(toggled(value, type))}
    />
  ));
}

export function ThemePills({
  value,
  onChange,
  themes = THEMES,
}: PillsProps<Theme> & { themes?: readonly Theme[] }): ReactElement[] {
  const { t } = useTranslation();
  return themes.map((theme) => (
    <Pill
      key={theme}
      label={t(`listings.theme.${theme}`)}
      selected={value.includes(theme)}
      onPress={() => onChange(toggled(value, theme))}
    />
  ));
}
