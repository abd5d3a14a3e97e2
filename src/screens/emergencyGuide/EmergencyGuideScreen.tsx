import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Screen, Section } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EmergencyNumberCard } from './EmergencyNumberCard';
import { type GuideTopic, topicStyles } from './guideTopics';

const HAZARD_TOPICS: GuideTopic[] = ['earthquake', 'flood', 'landslide'];

export function EmergencyGuideScreen({
  navigation,
}: ScreenProps<'EmergencyGuide'>) {
  const { t } = useTranslation();

  const renderTopicRow = (topic: GuideTopic) => (
    <ListRow
      key={topic}
      isTitleStrong
      title={t(`guide.topics.${topic}.title`)}
      icon={topicStyles[topic].icon}
      iconTone={topicStyles[topic].tone}
      onPress={() => navigation.navigate('GuideTopic', { topic })}
    />
  );

  return (
    <Screen title={t('guide.title')}>
      <Section title={t('guide.calls.title')} note={t('guide.calls.hint')}>
        <View style={styles.numbers}>
          <EmergencyNumberCard
            number="119"
            label={t('guide.calls.fire')}
            tone="emergency"
          />
          <EmergencyNumberCard
            number="110"
            label={t('guide.calls.police')}
            tone="primary"
          />
        </View>
      </Section>
      <ListGroup>
        <ListRow
          isTitleStrong
          title={t('guide.cards.title')}
          subtitle={t('guide.cards.description')}
          icon="translate"
          iconTone="info"
          onPress={() => navigation.navigate('PhraseCards')}
        />
      </ListGroup>
      <Section title={t('guide.whatToDo')}>
        <ListGroup>{HAZARD_TOPICS.map(renderTopicRow)}</ListGroup>
      </Section>
      <Section title={t('guide.goodToKnow')}>
        <ListGroup>
          <ListRow
            isTitleStrong
            title={t('guide.alertLevels')}
            icon="signal-cellular-alt"
            iconTone="neutral"
            onPress={() => navigation.navigate('AlertLevels')}
          />
          {renderTopicRow('messageBoard')}
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
