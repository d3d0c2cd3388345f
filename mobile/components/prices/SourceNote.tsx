import { type ReactElement, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useIsSample } from '@/hooks/useIsSample';

export const SourceNote = memo(function SourceNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary">
      {t(useIsSample() ? 'prices.sampleSource' : 'prices.source')}
    </Text>
  );
});
