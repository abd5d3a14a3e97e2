import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Icon, ListRow } from '../../components/common';
import { spacing, useTheme } from '../../theme';
import type { AlertCheck } from './useAlertChecks';

const tones = {
  passed: 'success',
  failed: 'caution',
  pending: 'neutral',
} as const;

export function AlertCheckRow({ check }: { check: AlertCheck }) {
  const { colors } = useTheme();
  const { icon, title, message, status, fix } = check;

  return (
    <View>
      <ListRow
        isTitleStrong
        title={title}
        subtitle={message}
        icon={icon}
        iconTone={tones[status]}
        trailing={
          status === 'pending' ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            <Icon
              name={status === 'passed' ? 'check-circle' : 'error'}
              color={tones[status]}
            />
          )
        }
      />
      {fix && (
        <Button label={fix.label} onPress={fix.apply} style={styles.fix} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
