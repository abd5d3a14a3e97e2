import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
} from '../../components/common';
import { nativeLanguageNames } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { useSettingsStore } from '../../stores/settingsStore';
import { townConfig } from '../../town/townConfig';
import { ClearCacheRow } from './ClearCacheRow';
import { FavouritesSection } from './FavouritesSection';
import { MyDistrictRow } from './MyDistrictRow';
import { NotificationsSection } from './NotificationsSection';
import { VersionFooter } from './VersionFooter';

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
      <Section title={t('settings.about')}>
        <ListGroup>
          <ClearCacheRow />
          <ListRow
            icon="privacy-tip"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="description"
            title={t('settings.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </ListGroup>
      </Section>
      {townConfig.isFictional && (
        <Notice
          tone="neutral"
          title={t('settings.sampleTown.title')}
          message={t('settings.sampleTown.message', {
            town: townConfig.name[language],
          })}
        />
      )}
      <VersionFooter />
    </Screen>
  );
}
