import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrokenLink } from '@/components/prices/BrokenLink';
import { PriceChecker } from '@/components/prices/check/PriceChecker';
import { PageTitle } from '@/components/ui/PageTitle';
import { ShareButton } from '@/components/ui/ShareButton';
import { homeOfLink, marketOfLink } from '@/utils/prices/links';

export default function PriceCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const market = marketOfLink(params);
  const home = homeOfLink(params);
  return (
    <>
      <PageTitle
        title={t('prices.check.title')}
        right={
          market && (
            <ShareButton path="/price-check" params={{ ...market, ...home }} />
          )
        }
      />
      {market ? (
        <PriceChecker
          market={market}
          home={home}
          onChange={(change) => router.setParams(change)}
        />
      ) : (
        <BrokenLink />
      )}
    </>
  );
}
