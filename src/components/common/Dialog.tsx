import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing, useTheme } from '../../theme';
import { Text } from './Text';

/** True inside content that is mounted but not displayed. */
export const IsContentHiddenContext = createContext(false);

export interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onCancel: () => void;
}

export function Dialog({
  isVisible,
  title,
  message,
  footer,
  onCancel,
  children,
}: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A modal has its own window, so it would cover whatever replaces its screen.
  const isFocused = useIsFocused();
  const isContentHidden = use(IsContentHiddenContext);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible && isFocused && !isContentHidden}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          // A flattened view is no native parent of its children, and gets no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onCancel}
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + spacing.lg,
              marginBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 358,
    flexShrink: 1,
    borderRadius: radii.sheet,
    ...shadows.raised,
  },
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
});
