import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  ListGroup,
  Screen,
  Text,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import {
  radii,
  spacing,
  useFontScale,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { topicStyles } from './guideTopics';
import { useDialNumber } from './useDialNumber';

const STEP_NUMBERS = [1, 2, 3, 4] as const;
const MESSAGE_BOARD_NUMBER = '171';

export function GuideTopicScreen({
  navigation,
  route,
}: ScreenProps<'GuideTopic'>) {
  const { topic } = route.params;
  const { icon, tone } = topicStyles[topic];
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dialNumber = useDialNumber();
  const isLargeText = useIsLargeText();
  const markerSize = 30 * useFontScale();
  const tint = { backgroundColor: colors[`${tone}Tint`] };

  return (
    <Screen title={t(`guide.topics.${topic}.title`)}>
      <Card style={[styles.lead, tint]}>
        <Icon name={icon} size={56} color={tone} />
        <Text variant="heading" color={tone} align="center">
          {t(`guide.topics.${topic}.lead`)}
        </Text>
      </Card>
      <ListGroup>
        {STEP_NUMBERS.map(stepNumber => (
          <View
            key={stepNumber}
            style={[styles.step, !isLargeText && styles.inlineStep]}
          >
            <View
              style={[
                styles.marker,
                tint,
                { width: markerSize, height: markerSize },
              ]}
            >
              <Text variant="bodyStrong" color={tone} language="en">
                {stepNumber}
              </Text>
            </View>
            <Text variant="reading" style={styles.stepText}>
              {t(`guide.topics.${topic}.step${stepNumber}`)}
            </Text>
          </View>
        ))}
      </ListGroup>
      {topic === 'messageBoard' ? (
        <Button
          icon="call"
          label={t('guide.calls.call', { number: MESSAGE_BOARD_NUMBER })}
          onPress={() => dialNumber(MESSAGE_BOARD_NUMBER)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="night-shelter"
          label={t('orders.shelter.seeSuitable')}
          onPress={() => navigation.navigate('Shelters', { hazards: [topic] })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  step: { gap: spacing.md, padding: spacing.lg },
  inlineStep: { flexDirection: 'row' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stepText: { flexShrink: 1 },
});
