import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../queries/useIsOnline';
import { spacing, useTheme } from '../../theme';
import type { Instant } from '../../utils/time';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** The time of the displayed data, for the offline bar. */
  asOf?: Instant | null;
  /** When false, the children fill the screen unpadded: a list or a map. */
  isScrollable?: boolean;
  /** Enables pull-to-refresh; may return a promise. */
  onRefresh?: () => unknown;
  scrollViewRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  asOf,
  isScrollable = true,
  onRefresh,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });

  return (
    // Android draws edge to edge, so it needs the padding behaviour as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role="main"
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {!isOnline && <OfflineBar asOf={asOf} />}
        {header ?? <ScreenHeader {...headerProps} />}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: insets.bottom + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Returns the `contentContainerStyle` for a list that fills a Screen. */
export function useScreenContentStyle({ hasFooter = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  return [
    styles.content,
    { paddingBottom: spacing.xl + (hasFooter ? 0 : bottom) },
  ];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
