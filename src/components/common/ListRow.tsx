import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to true for a pressable row without `action`. */
  hasChevron?: boolean;
  /** A separate control, such as an IconButton, outside the row's button. */
  action?: ReactNode;
}

export function ListRow({
  onPress,
  isDisabled,
  action,
  hasChevron = Boolean(onPress) && !action,
  trailing,
  ...contentProps
}: ListRowProps) {
  const content = (
    <RowContent
      {...contentProps}
      trailing={
        <>
          {trailing}
          {hasChevron && <Icon name="chevron-right" />}
        </>
      }
    />
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableRow
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.content, isDisabled && styles.disabled]}
        >
          {content}
        </PressableRow>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  disabled: { opacity: 0.5 },
  action: { paddingRight: spacing.xs },
});
