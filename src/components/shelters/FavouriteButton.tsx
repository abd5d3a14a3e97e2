import { useTranslation } from 'react-i18next';

import { setFavourite, useIsFavourite } from '../../stores/favouritesStore';
import { IconButton } from '../common';

interface FavouriteButtonProps {
  shelterId: string;
  shelterName: string;
}

export function FavouriteButton({
  shelterId,
  shelterName: name,
}: FavouriteButtonProps) {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(shelterId);

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'favourite' : 'textSecondary'}
      label={
        isFavourite
          ? t('shelters.favourites.remove', { name })
          : t('shelters.favourites.add', { name })
      }
      onPress={() => setFavourite(shelterId, !isFavourite)}
    />
  );
}
