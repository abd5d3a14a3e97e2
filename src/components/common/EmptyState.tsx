import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  /** Use `success` only for data that is current. */
  tone?: Tone;
}

/** An icon and one sentence in place of content. Its children are buttons. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const tint = colors[`${tone}Tint`];

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: tint }]}>
        <View style={[styles.circle, { backgroundColor: tint }]}>
          <Icon name={icon} size={44} color={tone} />
        </View>
      </View>
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  circle: { padding: spacing.xl, borderRadius: radii.pill },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
