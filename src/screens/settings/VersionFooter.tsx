import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppMark, PressableRow, Text } from '../../components/common';
import { useServices } from '../../services';
import { radii, spacing } from '../../theme';

/** Shows the version. A long press, or its accessibility action, opens staff sign-in. */
export function VersionFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useServices().appInfo;
  const openStaffSignIn = () => navigation.navigate('StaffSignIn');

  return (
    <PressableRow
      accessibilityActions={[
        { name: 'staffSignIn', label: t('settings.staffSignIn') },
      ]}
      onAccessibilityAction={openStaffSignIn}
      onLongPress={openStaffSignIn}
      style={styles.footer}
    >
      <AppMark size={36} />
      <Text variant="label" align="center">
        {t('settings.appName')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('settings.version', { version })}
      </Text>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
