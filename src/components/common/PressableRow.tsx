import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme';

interface PressableRowProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that highlights its background while pressed, for custom rows. */
export function PressableRow({ style, ...props }: PressableRowProps) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: colors.pressedOverlay },
      ]}
    />
  );
}
