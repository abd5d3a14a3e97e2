import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

const EMERGENCY_NUMBERS = '119 · 110';

export function EmergencyGuideTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      isWide
      icon="call"
      tone="emergency"
      title={t('home.emergencyGuide')}
      summary={EMERGENCY_NUMBERS}
      onPress={() => navigation.navigate('EmergencyGuide')}
    />
  );
}
