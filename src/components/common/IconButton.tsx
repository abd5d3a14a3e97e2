import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  radii,
  shadows,
  sizes,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a map or document. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'textSecondary',
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const iconRatio = useIsLargeText() ? 0.7 : 0.54;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        pressed && [styles.pressed, { backgroundColor: colors.pressedOverlay }],
        variant === 'filled' && { backgroundColor: colors.primary },
        variant === 'floating' && [
          shadows.raised,
          { backgroundColor: colors.surface },
        ],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * iconRatio)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
