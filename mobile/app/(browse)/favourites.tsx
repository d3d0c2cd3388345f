import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingList } from '@/components/listings/ListingList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { useFavourites } from '@/hooks/listings/useFavourites';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useUser } from '@/stores/session';

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useFavourites();
  const requireSignIn = useRequireSignIn();
  const browse = {
    label: t('listings.browse'),
    onPress: () => router.dismissTo('/search'),
  };

  return (
    <>
      <PageTitle title={t('listings.favourites.title')} />
      {user ? (
        <ListingList
          query={query}
          empty={
            <EmptyState
              icon="heart-outline"
              title={t('listings.favourites.empty')}
              hint={t('listings.favourites.emptyHint')}
              action={browse}
            />
          }
        />
      ) : (
        <EmptyState
          icon="heart-outline"
          title={t('listings.favourites.signInHint')}
          action={{ label: t('common.signIn'), onPress: () => requireSignIn() }}
        />
      )}
    </>
  );
}
