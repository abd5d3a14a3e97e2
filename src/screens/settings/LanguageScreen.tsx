import { useTranslation } from 'react-i18next';

import { ListGroup, RadioRow, Screen, Text } from '../../components/common';
import { languages, nativeLanguageNames } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { setLanguage, useSettingsStore } from '../../stores/settingsStore';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>) {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore(state => state.language);

  return (
    <Screen title={t('settings.language.title')}>
      <ListGroup role="radiogroup" aria-label={t('settings.language.title')}>
        {languages.map(language => (
          <RadioRow
            key={language}
            title={nativeLanguageNames[language]}
            titleLanguage={language}
            isSelected={language === selectedLanguage}
            onSelect={() => {
              setLanguage(language);
              navigation.goBack();
            }}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        {t('settings.language.note')}
      </Text>
    </Screen>
  );
}
