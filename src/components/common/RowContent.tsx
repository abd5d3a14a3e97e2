import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../i18n/languages';
import {
  type ColorName,
  sizes,
  spacing,
  type Tone,
  useIsLargeText,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, or below the title with large text. */
  value?: string;
  /** Decorative: omitted with large text. */
  icon?: IconName;
  /** Draws `icon` on a tile of this tone. */
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleColor?: ColorName;
  titleLanguage?: Language;
  subtitleLanguage?: Language;
  isTitleStrong?: boolean;
}

/** The layout shared by ListRow, SwitchRow, CheckboxRow and RadioRow. */
export function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  trailing,
  titleColor,
  titleLanguage,
  subtitleLanguage,
  isTitleStrong = false,
}: RowContentProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.narrowSpacing]}>
      {icon &&
        !isLargeText &&
        (iconTone ? (
          <IconTile icon={icon} tone={iconTone} />
        ) : (
          <Icon name={icon} color={titleColor} />
        ))}
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={titleColor}
          language={titleLanguage}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textSecondary"
            language={subtitleLanguage}
          >
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? (
          <Text variant="secondary" color="textSecondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text
          variant="secondary"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowSpacing: { gap: spacing.sm, paddingRight: spacing.sm },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%' },
});
