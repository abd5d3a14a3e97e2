import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen } from '../../components/common';
import { nativeLanguageNames } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { useSettingsStore } from '../../stores/settingsStore';
import { FavouritesSection } from './FavouritesSection';
import { MyDistrictRow } from './MyDistrictRow';
import { NotificationsSection } from './NotificationsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const language = useSettingsStore(state => state.language);
  const appearance = useSettingsStore(state => state.appearance);

  return (
    <Screen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('settings.language.title')}
          value={nativeLanguageNames[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <MyDistrictRow />
        <ListRow
          icon="contrast"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.options.${appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>
      <NotificationsSection />
      <FavouritesSection />
    </Screen>
  );
}
