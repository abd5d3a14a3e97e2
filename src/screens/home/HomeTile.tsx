import { StyleSheet, View } from 'react-native';

import {
  Card,
  type IconName,
  IconTile,
  ListRow,
  Text,
} from '../../components/common';
import { spacing, type Tone, useIsLargeText } from '../../theme';

interface HomeTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** One line on the current state, such as "2 unheard". */
  summary?: string;
  /** Lays the tile out as a full-width row, as large text always does. */
  isWide?: boolean;
  onPress: () => void;
}

export function HomeTile({
  icon,
  tone,
  title,
  summary,
  isWide = false,
  onPress,
}: HomeTileProps) {
  const isLargeText = useIsLargeText();

  if (isWide || isLargeText) {
    return (
      <Card isPadded={false}>
        <ListRow
          isTitleStrong
          icon={icon}
          iconTone={tone}
          title={title}
          subtitle={summary}
          onPress={onPress}
        />
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {summary ? (
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.md },
  texts: { gap: 2 },
});
