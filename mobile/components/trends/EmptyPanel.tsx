import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState, type Action } from '@/components/ui/EmptyState';
import type { ChangeView } from '@/hooks/trends/useTrendsView';
import type { Emptiness } from '@/utils/trends/emptiness';
import type { TrendsView } from '@/utils/trends/view';
import { PANEL_ICONS } from './PanelTabs';

interface EmptyPanelProps {
  cause: Emptiness;
  view: TrendsView;
  change: ChangeView;
}

export function EmptyPanel({
  cause,
  view,
  change,
}: EmptyPanelProps): ReactElement {
  const { t } = useTranslation();

  const wayOut = (): Action => {
    if (cause === 'interest' || cause === 'gender')
      return {
        label: t('trends.empty.showSales'),
        onPress: () => change({ dimension: 'region', measure: 'sale' }),
      };
    if (cause === 'nothing' && view.range !== 'all')
      return {
        label: t('trends.empty.allMonths'),
        onPress: () => change({ range: 'all' }),
      };
    if (view.regionCode && (cause === 'nothing' || cause === 'noLines'))
      return {
        label: t('trends.empty.wholeCountry'),
        onPress: () => change({ regionCode: undefined }),
      };
    return {
      label: t('common.screens.about'),
      onPress: () => router.push('/about'),
    };
  };

  return (
    <Card>
      <EmptyState
        icon={
          cause === 'deals' ? 'download-outline' : PANEL_ICONS[view.dimension]
        }
        title={t(`trends.empty.${cause}.title`)}
        hint={t(`trends.empty.${cause}.hint`)}
        action={wayOut()}
      />
    </Card>
  );
}
