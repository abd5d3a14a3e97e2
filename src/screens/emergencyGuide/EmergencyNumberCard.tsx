import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components/common';
import { spacing, useFontScale, useTheme } from '../../theme';
import { useDialNumber } from './useDialNumber';

interface EmergencyNumberCardProps {
  number: string;
  label: string;
  tone: 'emergency' | 'primary';
}

export function EmergencyNumberCard({
  number,
  label,
  tone,
}: EmergencyNumberCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const dialNumber = useDialNumber();
  const foreground = tone === 'emergency' ? 'onEmergency' : 'onPrimary';

  return (
    <Card
      aria-label={`${t('guide.calls.call', { number })}: ${label}`}
      onPress={() => dialNumber(number)}
      style={[styles.card, { backgroundColor: colors[tone] }]}
    >
      <View style={styles.numberRow}>
        <Text variant="display" color={foreground} language="en">
          {number}
        </Text>
        <Icon name="call" size={28 * fontScale} color={foreground} />
      </View>
      <Text variant="bodyStrong" color={foreground}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
  numberRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
