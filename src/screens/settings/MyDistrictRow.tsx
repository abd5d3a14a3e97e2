import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common';
import { useLanguage } from '../../i18n';
import { useSettingsStore } from '../../stores/settingsStore';
import { getDistrictName } from '../../town/townConfig';

export function MyDistrictRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const districtId = useSettingsStore(state => state.districtId);

  return (
    <ListRow
      icon="place"
      title={t('orders.myDistrict.title')}
      value={
        districtId === null
          ? t('orders.myDistrict.none')
          : getDistrictName(districtId, language)
      }
      onPress={() => navigation.navigate('MyDistrict')}
    />
  );
}
