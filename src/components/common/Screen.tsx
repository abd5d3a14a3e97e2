import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../queries/useIsOnline';
import { spacing, useIsLargeText, useTheme } from '../../theme';
import type { Instant } from '../../utils/time';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Text } from './Text';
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

/** With large text, a custom header or a long title scrolls with the content. */
export function Screen({
  title,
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
  const isHeadingInContent =
    useIsLargeText() && isScrollable && !headerProps.isTitleShort;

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
        {header ? (
          !isHeadingInContent && header
        ) : (
          <ScreenHeader
            {...headerProps}
            title={isHeadingInContent ? undefined : title}
          />
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
          >
            {isHeadingInContent && (
              <ContentHeading title={title} header={header} />
            )}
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

function ContentHeading({
  title,
  header,
}: Pick<ScreenProps, 'title' | 'header'>) {
  if (header) {
    return <View style={styles.contentHeader}>{header}</View>;
  }
  return title ? (
    <Text role="heading" variant="heading">
      {title}
    </Text>
  ) : null;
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
  contentHeader: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
