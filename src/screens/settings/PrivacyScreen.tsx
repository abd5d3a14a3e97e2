import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  type IconName,
  IconTile,
  Screen,
  Text,
} from '../../components/common';
import { spacing, useIsLargeText } from '../../theme';

const topics = [
  { name: 'account', icon: 'no-accounts' },
  { name: 'location', icon: 'near-me' },
  { name: 'device', icon: 'smartphone' },
  { name: 'usage', icon: 'bar-chart' },
  { name: 'notifications', icon: 'notifications' },
] as const satisfies { name: string; icon: IconName }[];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Screen title={t('settings.privacy.title')}>
      {topics.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.header}>
            {!isLargeText && <IconTile icon={icon} size={36} />}
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {t(`settings.privacy.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">
            {t(`settings.privacy.${name}.body`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
