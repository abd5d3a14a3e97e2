import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components/common';
import { spacing, useIsLargeText } from '../../theme';

const TIPS = [
  { name: 'fallenLines', icon: 'dangerous' },
  { name: 'breaker', icon: 'toggle-off' },
  { name: 'generator', icon: 'air' },
] as const;

export function SafetyTips() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('outages.tipsTitle')}
      </Text>
      {TIPS.map(({ name, icon }) => (
        <View key={name} style={styles.tip}>
          {!isLargeText && <Icon name={icon} size={22} />}
          <Text style={styles.text}>{t(`outages.tips.${name}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
