import { useTranslation } from 'react-i18next';

import {
  type IconName,
  ListGroup,
  RadioRow,
  Screen,
  Text,
} from '../../components/common';
import {
  type Appearance,
  setAppearance,
  useSettingsStore,
} from '../../stores/settingsStore';

const options: { appearance: Appearance; icon: IconName }[] = [
  { appearance: 'system', icon: 'smartphone' },
  { appearance: 'light', icon: 'light-mode' },
  { appearance: 'dark', icon: 'dark-mode' },
];

export function AppearanceScreen() {
  const { t } = useTranslation();
  const selectedAppearance = useSettingsStore(state => state.appearance);

  return (
    <Screen title={t('settings.appearance.title')}>
      <ListGroup role="radiogroup" aria-label={t('settings.appearance.title')}>
        {options.map(({ appearance, icon }) => (
          <RadioRow
            key={appearance}
            icon={icon}
            title={t(`settings.appearance.options.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onSelect={() => setAppearance(appearance)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        {t('settings.appearance.note')}
      </Text>
    </Screen>
  );
}
