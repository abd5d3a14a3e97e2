import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { licenceGroups } from '../../assets/licences.gen';
import {
  Icon,
  ListGroup,
  PressableRow,
  RowContent,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { spacing } from '../../theme';

const groupNames = ['data', 'fonts', 'libraries'] as const;

export function LicencesScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.licences.title')}>
      {groupNames.map(groupName => (
        <Section key={groupName} title={t(`settings.licences.${groupName}`)}>
          <ListGroup>
            {licenceGroups[groupName].map(notice => (
              <LicenceRow key={notice.name} {...notice} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

function LicenceRow({
  name,
  licence,
  text,
}: {
  name: string;
  licence: string;
  text: string;
}) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <PressableRow
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          title={name}
          titleLanguage="en"
          subtitle={licence}
          subtitleLanguage="en"
          trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} />}
        />
      </PressableRow>
      {isExpanded && (
        <Text
          selectable
          variant="secondary"
          color="textSecondary"
          language="en"
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
