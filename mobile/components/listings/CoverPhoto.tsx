import type { AnyListing } from '@villa/domain/api/listings';
import type { ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { ListingPhoto } from './ListingPhoto';

interface CoverPhotoProps {
  listing: AnyListing;
  style: ImageStyle;
}

export function CoverPhoto({
  listing: { photoPaths, status },
  style,
}: CoverPhotoProps): ReactElement {
  return (
    <ListingPhoto
      thumbnail
      path={photoPaths[0]}
      private={status === 'hidden' || status === 'draft'}
      label=""
      style={style}
    />
  );
}
