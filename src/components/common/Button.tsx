import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const variantColors: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surface', border: 'border' },
  danger: { foreground: 'onEmergency', background: 'emergency' },
  dangerSecondary: {
    foreground: 'emergency',
    background: 'surface',
    border: 'border',
  },
  text: { foreground: 'primary' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background, border } = variantColors[variant];

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isLargeText && styles.narrowPadding,
        background && { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  narrowPadding: { paddingHorizontal: spacing.xs },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
