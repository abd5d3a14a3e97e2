import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  ChipSelect,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  useScreenContentStyle,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { ImportRowCard } from './ImportRowCard';

const ROW_FILTERS = [
  'all',
  'add',
  'update',
  'unchanged',
  'skip',
  'notes',
] as const;

type RowFilter = (typeof ROW_FILTERS)[number];

interface ImportPreviewProps {
  fileName: string;
  report: Schemas['ShelterImportReport'];
  onChooseFile: () => void;
}

export function ImportPreview({
  fileName,
  report,
  onChooseFile,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contentStyle = useScreenContentStyle({ hasFooter: true });
  const [filter, setFilter] = useState<RowFilter>('all');
  const { rows, ignoredColumns, ignoredSheets } = report;

  const filterOptions = ROW_FILTERS.map(value => ({
    value,
    rowCount: filterRows(rows, value).length,
  }))
    .filter(({ rowCount }) => rowCount > 0)
    .map(({ value, rowCount }) => ({
      value,
      label: `${value === 'all' ? t('common.all') : t(`staffShelters.import.actions.${value}`)} ${formatNumber(rowCount)}`,
    }));

  return (
    <FlatList
      data={filterRows(rows, filter)}
      keyExtractor={row => String(row.rowNumber)}
      contentContainerStyle={contentStyle}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListGroup>
            <ListRow
              isTitleStrong
              icon="description"
              title={fileName}
              subtitle={t('staffShelters.import.notSavedYet')}
              action={
                <IconButton
                  icon="swap-horiz"
                  color="primary"
                  label={t('staffShelters.import.chooseAnother')}
                  onPress={onChooseFile}
                />
              }
            />
            {ignoredColumns.length > 0 && (
              <ListRow
                icon="visibility-off"
                title={t('staffShelters.import.ignoredColumns')}
                subtitle={ignoredColumns.join(' · ')}
              />
            )}
          </ListGroup>
          {ignoredSheets.length > 0 && (
            <Notice
              tone="caution"
              title={t('staffShelters.import.ignoredSheets')}
              message={ignoredSheets.join(' · ')}
            />
          )}
          <ChipSelect
            label={t('shelters.filter.label')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
    />
  );
}

function filterRows(rows: Schemas['ShelterImportRow'][], filter: RowFilter) {
  switch (filter) {
    case 'all':
      return rows;
    case 'notes':
      return rows.filter(
        row => row.action !== 'skip' && row.problems.length > 0,
      );
    default:
      return rows.filter(row => row.action === filter);
  }
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
