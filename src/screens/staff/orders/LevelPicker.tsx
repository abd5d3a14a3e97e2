import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { LevelBadge, Text } from '../../../components/common';
import { useLanguage } from '../../../i18n';
import { ORDER_LEVELS } from '../../../orders/orderCommand';
import { radii, spacing, useIsLargeText, useTheme } from '../../../theme';
import { getOrderLevelName } from '../../../town/orderWording';

type OrderLevel = Schemas['OrderLevel'];

interface LevelPickerProps {
  label: string;
  value: OrderLevel | undefined;
  enabledLevels: readonly OrderLevel[];
  onChange: (level: OrderLevel) => void;
}

export function LevelPicker({
  label,
  value,
  enabledLevels,
  onChange,
}: LevelPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.options, !isLargeText && styles.row]}
    >
      {ORDER_LEVELS.map(level => {
        const name = getOrderLevelName(level, language);
        const isSelected = level === value;
        const isDisabled = !enabledLevels.includes(level);
        return (
          <Pressable
            key={level}
            role="radio"
            aria-label={`${t('common.alertLevel', { level })}, ${name}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(level)}
            style={({ pressed }) => [
              styles.option,
              isLargeText ? styles.wideOption : styles.narrowOption,
              {
                backgroundColor: isSelected ? colors.infoTint : colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
              pressed && styles.pressed,
              isDisabled && styles.disabled,
            ]}
          >
            <LevelBadge level={level} />
            <Text
              variant="secondary"
              weight="semibold"
              align={isLargeText ? 'left' : 'center'}
              style={styles.name}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  narrowOption: { flex: 1, paddingHorizontal: spacing.xs },
  wideOption: { flexDirection: 'row', paddingHorizontal: spacing.md },
  name: { flexShrink: 1, maxWidth: '100%' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
