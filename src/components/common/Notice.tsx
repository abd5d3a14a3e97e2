import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  radii,
  spacing,
  type Tone,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { ButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the text to screen readers when it appears. */
  isAlert?: boolean;
}

const toneIcons: Record<Tone, IconName> = {
  emergency: 'error',
  caution: 'error-outline',
  info: 'info-outline',
  success: 'check-circle',
  neutral: 'info-outline',
};

/** A tinted message. Its children are buttons. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = toneIcons[tone],
  isAlert = false,
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(
    isAlert ? [title, message].filter(Boolean).join(' ') : undefined,
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View role={isAlert ? 'alert' : undefined} style={styles.content}>
        {!isLargeText && <Icon name={icon} size={22} color={tone} />}
        <View style={styles.texts}>
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  content: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
