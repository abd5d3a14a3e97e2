import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '../../theme';
import { Icon, Text } from '../common';

/** The compact form of TranslationNote, for rows and cards. */
export function UntranslatedLabel() {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  return (
    <View style={styles.row}>
      <Icon name="translate" size={16 * fontScale} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('broadcasts.untranslated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
