import type {
  BuildingHistory,
  BuildingQuery,
  ListedDeal,
} from '@villa/domain/api/prices';
import { regionLabel } from '@villa/domain/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/theme';
import { useBuildingHistory } from '@/hooks/prices/queries';
import { useFormat } from '@/hooks/useFormat';
import { openPrices } from '@/utils/prices/routes';
import { ownName } from '@/utils/region-names';
import { buildingName, dayText } from './deal-words';
import { DealRow } from './DealRow';

function BuildingCard({
  history: { regionCode, lot, building, builtYear, saleCount, jeonseCount },
}: {
  history: BuildingHistory;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Card
      title={buildingName(building, t)}
      subtitle={t('regions.lotAddress', {
        place: regionLabel(regionCode, language),
        lot,
      })}
    >
      <Row wrap gap="xs">
        {builtYear !== null && (
          <Tag label={t('prices.deal.built', { year: builtYear })} />
        )}
        <Tag label={t('prices.building.sales', { count: saleCount })} />
        <Tag label={t('prices.building.leases', { count: jeonseCount })} />
      </Row>
      <Button
        compact
        variant="secondary"
        label={t('prices.building.prices', {
          region: ownName(regionCode, language),
        })}
        onPress={() => openPrices(regionCode)}
      />
    </Card>
  );
}

export function BuildingDeals(place: BuildingQuery): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useBuildingHistory(place);
  const history = query.data?.pages[0];
  const renderDeal = (deal: ListedDeal): ReactElement => (
    <DealRow
      deal={deal}
      title={t(`prices.deal.${deal.dealType}`)}
      subtitle={t('prices.deal.date', {
        month: format.month(deal.month),
        day: dayText(deal, format),
      })}
    />
  );
  return (
    <PagedList
      query={query}
      header={history && <BuildingCard history={history} />}
      gap={space.sm}
      keyOf={(deal) => deal.id}
      renderItem={renderDeal}
      empty={
        <EmptyState
          icon="business-outline"
          title={t('prices.building.none')}
          hint={t('prices.building.noneHint')}
        />
      }
    />
  );
}
