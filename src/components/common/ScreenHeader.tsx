import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Bars do not scroll, so their text grows less, to leave room for content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Replaces navigating back. */
  onBack?: () => void;
}

export function ScreenHeader({ title, actions, onBack }: ScreenHeaderProps) {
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
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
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
