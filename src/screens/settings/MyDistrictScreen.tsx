import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  RadioRow,
  Screen,
  showToast,
  Text,
} from '../../components/common';
import { useLanguage } from '../../i18n';
import { usePosition } from '../../queries/position';
import { setDistrictId, useSettingsStore } from '../../stores/settingsStore';
import { findDistrictIdAt } from '../../town/districtLookup';
import { getDistrictName, townConfig } from '../../town/townConfig';

export function MyDistrictScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedId = useSettingsStore(state => state.districtId);
  const { position, permissionStatus, requestPosition } = usePosition();
  const surroundingId = position && findDistrictIdAt(position);

  async function selectSurroundingDistrict() {
    const currentPosition = await requestPosition();
    const districtId = currentPosition && findDistrictIdAt(currentPosition);
    if (districtId) {
      setDistrictId(districtId);
    } else {
      showToast(
        t(
          currentPosition
            ? 'shelters.location.outsideTown'
            : 'shelters.location.unavailableTitle',
        ),
        'error',
      );
    }
  }

  return (
    <Screen title={t('orders.myDistrict.title')}>
      <Text color="textSecondary">{t('orders.myDistrict.explanation')}</Text>
      {permissionStatus !== 'denied' && (
        <Button
          variant="secondary"
          icon="my-location"
          label={t('orders.myDistrict.locate')}
          onPress={selectSurroundingDistrict}
        />
      )}
      <ListGroup role="radiogroup" aria-label={t('orders.myDistrict.title')}>
        {townConfig.districts.map(({ id, nameJa, nameKana }) => {
          const name = getDistrictName(id, language);
          return (
            <RadioRow
              key={id}
              title={name}
              subtitle={name === nameJa ? nameKana : nameJa}
              subtitleLanguage="ja"
              value={
                id === surroundingId
                  ? t('orders.myDistrict.youAreHere')
                  : undefined
              }
              isSelected={id === selectedId}
              onSelect={() => setDistrictId(id)}
            />
          );
        })}
        <RadioRow
          title={t('orders.myDistrict.none')}
          isSelected={selectedId === null}
          onSelect={() => setDistrictId(null)}
        />
      </ListGroup>
    </Screen>
  );
}
