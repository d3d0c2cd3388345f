import type { ReactElement } from 'react';
import { PhotoUploader } from '@/components/photos/PhotoUploader';
import { Card } from '@/components/ui/Card';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { usePostField } from '@/hooks/post/usePostField';

export function PhotosStep({
  uploads,
}: {
  uploads: PhotoUploads;
}): ReactElement {
  const { error } = usePostField('photoPaths');
  return (
    <Card>
      <PhotoUploader
        hasCover
        uploads={uploads}
        error={uploads.photos.length === 0 ? error : undefined}
      />
    </Card>
  );
}
