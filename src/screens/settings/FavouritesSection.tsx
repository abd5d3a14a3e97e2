import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListGroup,
  ListRow,
  Section,
  showToast,
} from '../../components/common';
import { useLanguage } from '../../i18n';
import { useShelters } from '../../queries/shelters';
import { getShelterName } from '../../shelters/shelterName';
import { setFavourite, useFavouritesStore } from '../../stores/favouritesStore';

export function FavouritesSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const favourites = useFavouritesStore(state => state.favourites);
  const { shelters } = useShelters();

  function removeFavourite(shelterId: string) {
    setFavourite(shelterId, false);
    showToast(t('shelters.favourites.removed'));
  }

  return (
    <Section title={t('shelters.favourites.title')}>
      <ListGroup>
        {favourites.length === 0 && (
          <ListRow
            icon="star-outline"
            title={t('shelters.favourites.emptyTitle')}
            subtitle={t('shelters.favourites.emptyMessage')}
            onPress={() => navigation.navigate('Shelters')}
          />
        )}
        {favourites.map(({ shelterId }) => {
          // A favourite that the town has deleted stays visible: its owner may be relying on it.
          const shelter = shelters.find(({ id }) => id === shelterId);
          const name = shelter && getShelterName(shelter, language);
          const title = name?.text ?? t('shelters.favourites.unlisted');
          return (
            <ListRow
              key={shelterId}
              icon={shelter ? 'star' : 'wrong-location'}
              title={title}
              titleLanguage={name?.language}
              subtitle={name?.signName ?? undefined}
              subtitleLanguage="ja"
              onPress={() =>
                navigation.navigate('ShelterDetail', { shelterId })
              }
              action={
                <IconButton
                  icon="delete-outline"
                  label={t('shelters.favourites.remove', { name: title })}
                  onPress={() => removeFavourite(shelterId)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
