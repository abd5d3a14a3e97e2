import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common';
import { usePosition } from '../../queries/position';
import { useServices } from '../../services';

/** Explains why the list has no distances, and offers the way to get them. */
export function LocationRow() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { permissionStatus, isUnavailable, requestPosition } = usePosition();

  if (permissionStatus === 'undetermined') {
    return (
      <ListRow
        isTitleStrong
        icon="near-me"
        titleColor="primary"
        title={t('shelters.location.offerTitle')}
        subtitle={t('shelters.location.offerMessage')}
        onPress={() => void requestPosition()}
      />
    );
  }
  if (permissionStatus === 'denied') {
    return (
      <ListRow
        icon="location-off"
        title={t('shelters.location.deniedTitle')}
        subtitle={t('shelters.location.deniedMessage')}
        onPress={() => void linking.openSystemSettings()}
      />
    );
  }
  return isUnavailable ? (
    <ListRow
      icon="location-searching"
      title={t('shelters.location.unavailableTitle')}
      subtitle={t('shelters.location.unavailableMessage')}
      hasChevron={false}
      onPress={() => void requestPosition()}
    />
  ) : null;
}
