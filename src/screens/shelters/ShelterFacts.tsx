import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import type { Language } from '../../i18n/languages';
import { usePosition } from '../../queries/position';
import { describeOffset } from '../../shelters/distance';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { spacing, useIsLargeText } from '../../theme';

export function ShelterFacts({ shelter }: { shelter: ListedShelter }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { position } = usePosition();
  const { type, designations, capacity, facilities, addressJa } = shelter;

  return (
    <ListGroup>
      {position && (
        <FactRow
          label={t('shelters.detail.fromYou')}
          values={[
            t(
              'shelters.detail.offset',
              describeOffset(position, shelter, language),
            ),
          ]}
        />
      )}
      <FactRow
        label={t('shelters.filter.type')}
        values={[t(`shelters.type.${type}`)]}
      />
      {designations.length > 0 && (
        <FactRow
          label={t('shelters.detail.designations')}
          values={designations.map(designation =>
            t(`shelters.designation.${designation}`),
          )}
        />
      )}
      <FactRow
        label={t('shelters.detail.capacity')}
        values={[
          capacity === null
            ? t('shelters.detail.notPublished')
            : t('shelters.detail.people', {
                count: capacity,
                formattedCount: formatNumber(capacity),
              }),
        ]}
      />
      {facilities.length > 0 && (
        <FactRow
          label={t('shelters.detail.facilities')}
          values={facilities.map(facility =>
            t(`shelters.facility.${facility}`),
          )}
        />
      )}
      {addressJa !== '' && (
        <FactRow
          label={t('shelters.detail.address')}
          values={[addressJa]}
          language="ja"
        />
      )}
    </ListGroup>
  );
}

interface FactRowProps {
  label: string;
  /** One line each. */
  values: string[];
  language?: Language;
}

function FactRow({ label, values, language }: FactRowProps) {
  const isLargeText = useIsLargeText();
  // With large text a value wraps, so a line break alone does not separate them.
  const bullet = isLargeText && values.length > 1 ? '• ' : '';

  return (
    <View accessible style={[styles.fact, !isLargeText && styles.row]}>
      <Text
        variant="secondary"
        color="textSecondary"
        style={!isLargeText && styles.label}
      >
        {label}
      </Text>
      <Text
        selectable
        weight="medium"
        language={language}
        align={isLargeText ? 'left' : 'right'}
        style={!isLargeText && styles.value}
      >
        {values.map(value => bullet + value).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    columnGap: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  label: { maxWidth: '40%' },
  value: { flex: 1 },
});
