import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../common';

/** Centres an image, its child, and `text` above a form that needs no session. */
export function FormIntroduction({
  text,
  children,
}: PropsWithChildren<{ text: string }>) {
  return (
    <View style={styles.introduction}>
      {children}
      <Text color="textSecondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
