import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Badge, Card, Notice, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, type Tone } from '../../../theme';
import { getProblemMessage, listChangedFieldLabels } from './importMessages';

const ACTION_TONES: Record<Schemas['ShelterImportAction'], Tone> = {
  add: 'success',
  update: 'info',
  unchanged: 'neutral',
  skip: 'emergency',
};

export function ImportRowCard({ row }: { row: Schemas['ShelterImportRow'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { action, shelter, problems } = row;

  const facts = shelter && [
    [
      t('staffShelters.fields.hazards'),
      shelter.hazards
        .map(hazard => t(`common.hazards.${hazard}`))
        .join(' · ') || t('shelters.detail.notDesignated'),
    ],
    [
      t('staffShelters.fields.capacity'),
      shelter.capacity === null
        ? t('staffShelters.import.unknown')
        : formatNumber(shelter.capacity),
    ],
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge
          tone={ACTION_TONES[action]}
          label={t(`staffShelters.import.actions.${action}`)}
        />
        <Text variant="caption" color="textSecondary">
          {t('staffShelters.import.row', { number: row.rowNumber })}
        </Text>
      </View>
      {row.nameJa ? (
        <Text variant="bodyStrong" language="ja">
          {row.nameJa}
        </Text>
      ) : null}
      {action === 'update' && (
        <Text variant="secondary" weight="medium" color="info">
          {t('staffShelters.import.changes', {
            fields: listChangedFieldLabels(row.changedFields).join(' · '),
          })}
        </Text>
      )}
      {facts && (
        <Text variant="secondary" color="textSecondary">
          {facts
            .map(([label, value]) =>
              t('staffShelters.import.fact', { label, value }),
            )
            .join('\n')}
        </Text>
      )}
      {problems.map((problem, index) => (
        <Notice
          key={index}
          tone={action === 'skip' ? 'emergency' : 'caution'}
          message={getProblemMessage(problem)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
