import { useQueries } from '@tanstack/react-query';
import { askFor, isDenied } from '@/lib/photos/permissions';
import { PHOTO_SOURCES, type PhotoSource } from '@/lib/photos/types';

export interface PhotoSources {
  denied: PhotoSource[];
  /** Asks for the permission, unless it has been given. */
  allow: (source: PhotoSource) => Promise<boolean>;
}

export function usePhotoSources(): PhotoSources {
  const checks = useQueries({
    queries: PHOTO_SOURCES.map((source) => ({
      queryKey: ['photo-permission', source],
      queryFn: () => isDenied(source),
      // Checked again whenever the user comes back, perhaps from the settings.
      staleTime: 0,
    })),
  });
  return {
    denied: PHOTO_SOURCES.filter((_, index) => checks[index]?.data),
    allow: async (source) => {
      const isAllowed = await askFor(source);
      if (!isAllowed) await Promise.all(checks.map((check) => check.refetch()));
      return isAllowed;
    },
  };
}
