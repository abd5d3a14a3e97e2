import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { Language } from '../../i18n/languages';
import { radii, sizes, spacing, useFontScale, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_ICON_SCALE = 1.5;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to `checkbox` when `isSelected` is given, else `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  language?: Language;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  isDisabled = false,
  icon = role === 'checkbox' && isSelected ? 'check' : undefined,
  language,
  'aria-label': ariaLabel,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const iconSize = 18 * Math.min(useFontScale(), MAX_ICON_SCALE);
  const foreground = isSelected ? 'onPrimary' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant="secondary"
        weight="medium"
        color={foreground}
        language={language}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
