import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useFontScale, useTheme } from '../../theme';

export function UnheardDot() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = 10 * useFontScale();

  return (
    <View
      accessible
      role="img"
      aria-label={t('broadcasts.unheard')}
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: colors.primary },
      ]}
    />
  );
}

const styles = StyleSheet.create({ dot: { borderRadius: radii.pill } });
