import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../common';

/** The credit that a provider's terms of use require. */
export function Attribution({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.sm },
});
