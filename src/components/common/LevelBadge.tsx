import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import {
  alertColors,
  type AlertLevel,
  getFontStyle,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';

const INVERTED_FILL_COLOR = '#FFFFFF';

interface LevelBadgeProps {
  level: AlertLevel;
  size?: number;
  /** Replaces the numeral, for a notice that has a colour but no level. */
  icon?: IconName;
  /** Draws the level's colour on white, for use on a background of that colour. */
  isInverted?: boolean;
}

/** An alert level's numeral on its national colour. */
export function LevelBadge({
  level,
  size = 44,
  icon,
  isInverted = false,
}: LevelBadgeProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { background, foreground } = alertColors[level];
  const [fillColor, contentColor] = isInverted
    ? [INVERTED_FILL_COLOR, background]
    : [background, foreground];
  const needsBorder = !isInverted && level === (isDark ? 5 : 1);

  return (
    <View
      accessible={!icon}
      aria-hidden={Boolean(icon)}
      role="img"
      aria-label={icon ? undefined : t('common.alertLevel', { level })}
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: fillColor,
        },
        needsBorder && [styles.bordered, { borderColor: colors.textSecondary }],
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.56} colorValue={contentColor} />
      ) : (
        <NativeText
          allowFontScaling={false}
          style={[
            getFontStyle('en', 'bold'),
            { color: contentColor, fontSize: size * 0.62 },
          ]}
        >
          {level}
        </NativeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  bordered: { borderWidth: 1.5 },
});
