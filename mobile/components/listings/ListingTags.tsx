import type { Listing } from '@villa/domain/api/listings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';

interface ListingTagsProps {
  listing: Listing;
  children?: ReactNode;
}

export function ListingTags({
  listing: { status, isDirectDeal, isNewBuild },
  children,
}: ListingTagsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {status !== 'active' && (
        <Tag tone="caution" label={t(`listings.status.${status}`)} />
      )}
      {isDirectDeal && <Tag tone="info" label={t('listings.directDeal')} />}
      {isNewBuild && <Tag tone="info" label={t('listings.newBuild')} />}
      {children}
    </Row>
  );
}
