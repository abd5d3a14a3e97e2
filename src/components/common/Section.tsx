import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Explanatory text below the content. */
  note?: string;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.text}
      >
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
