import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrokenLink } from '@/components/prices/BrokenLink';
import { BuildingDeals } from '@/components/prices/deals/BuildingDeals';
import { PageTitle } from '@/components/ui/PageTitle';
import { ShareButton } from '@/components/ui/ShareButton';
import { buildingOfLink } from '@/utils/prices/links';

export default function BuildingScreen(): ReactElement {
  const { t } = useTranslation();
  const place = buildingOfLink(useLocalSearchParams());
  return (
    <>
      <PageTitle
        title={t('prices.building.title')}
        right={place && <ShareButton path="/building" params={place} />}
      />
      {place ? <BuildingDeals {...place} /> : <BrokenLink />}
    </>
  );
}
