import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The limit for a long label that shares a bar with buttons. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title?: string;
  /** The title's words fit between the buttons at 200% in every language. */
  isTitleShort?: boolean;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Replaces navigating back. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isTitleShort = false,
  actions,
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        color="text"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={
              isTitleShort ? MAX_BAR_FONT_SCALE : MAX_HEADER_FONT_SCALE
            }
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  title: { flex: 1 },
});
