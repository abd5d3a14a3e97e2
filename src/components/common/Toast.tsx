import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { announceMessage } from '../../hooks/useAnnouncement';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Clears a screen's footer button. */
const BOTTOM_OFFSET = 88;

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastContent icon="check-circle" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastContent icon="error" message={text1} />,
};

/** Shows `message` briefly and announces it to screen readers. */
export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  // On Android the library does not move a toast above the keyboard.
  Keyboard.dismiss();
  Toast.show({ type, text1: message });
  announceMessage(message);
}

/** Renders the toasts. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

function ToastContent({ icon, message }: { icon: IconName; message?: string }) {
  const { colors } = useTheme();

  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon name={icon} size={20} color="onInverseSurface" />
      <Text weight="medium" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    ...shadows.raised,
  },
  message: { flexShrink: 1 },
});
