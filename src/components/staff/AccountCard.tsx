import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffRole, StaffUser } from '../../api/staffAccounts';
import { spacing } from '../../theme';
import { Badge, Card, type IconName, IconTile, Text } from '../common';

export const roleIcons: Record<StaffRole, IconName> = {
  editor: 'person',
  admin: 'admin-panel-settings',
};

interface AccountCardProps extends PropsWithChildren {
  user: Pick<StaffUser, 'email' | 'role'>;
}

/** Shows whose account a screen is about. Its children are further badges. */
export function AccountCard({ user, children }: AccountCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <IconTile icon={roleIcons[user.role]} size={64} />
      <Text variant="heading" align="center" language="en" style={styles.email}>
        {user.email}
      </Text>
      <View style={styles.badges}>
        <Badge tone="info" label={t(`staffAccounts.roles.${user.role}.name`)} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  email: { alignSelf: 'stretch' },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
