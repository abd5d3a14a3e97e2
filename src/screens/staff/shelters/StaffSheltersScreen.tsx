import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  Icon,
  IconButton,
  QueryStatus,
  Screen,
  SkeletonCards,
  TextField,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { usePublicQuery } from '../../../queries/publicQuery';
import { sheltersQuery } from '../../../queries/shelters';
import { sortByName } from '../../../shelters/shelterName';
import { spacing } from '../../../theme';
import { SelectionBar } from './SelectionBar';
import { isSearchMatch } from './shelterSearch';
import { StaffShelterCard } from './StaffShelterCard';

export function StaffSheltersScreen({
  navigation,
}: ScreenProps<'StaffShelters'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = usePublicQuery(sheltersQuery);
  const [searchText, setSearchText] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  const shelters = useMemo(
    () => sortByName(query.data?.items ?? [], language),
    [query.data, language],
  );
  const visibleShelters = useMemo(
    () =>
      shelters.filter(
        shelter =>
          (shelter.isOpen || !isOpenOnly) && isSearchMatch(shelter, searchText),
      ),
    [shelters, isOpenOnly, searchText],
  );
  const selectedShelters = shelters.filter(({ id }) => selectedIds.has(id));
  const hasSelection = selectedShelters.length > 0;
  const contentStyle = useScreenContentStyle({ hasFooter: hasSelection });
  const refreshControl = useRefreshControl(query.refresh);

  const changeSelection = useCallback(
    (shelterId: string, isSelected: boolean) => {
      setSelectedIds(
        ids =>
          new Set(
            isSelected
              ? [...ids, shelterId]
              : [...ids].filter(id => id !== shelterId),
          ),
      );
    },
    [],
  );
  const openEditor = () => navigation.navigate('StaffShelterEditor');
  const openImport = () => navigation.navigate('StaffShelterImport');

  const filters = (
    <>
      <TextField
        label={t('staffShelters.list.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          <View style={styles.searchIcon}>
            <Icon name="search" />
          </View>
        }
      />
      <ChipGroup label={t('shelters.filter.label')}>
        <Chip
          label={t('staffShelters.list.openOnly', {
            number: shelters.filter(shelter => shelter.isOpen).length,
          })}
          isSelected={isOpenOnly}
          onPress={() => setIsOpenOnly(!isOpenOnly)}
        />
        <Chip
          icon="done-all"
          label={t('staffShelters.list.selectAll')}
          isDisabled={visibleShelters.length === 0}
          onPress={() =>
            setSelectedIds(new Set(visibleShelters.map(({ id }) => id)))
          }
        />
      </ChipGroup>
    </>
  );
  const emptyState =
    shelters.length > 0 ? (
      <EmptyState icon="search-off" title={t('shelters.empty.noMatch')} />
    ) : (
      <EmptyState icon="night-shelter" title={t('staffShelters.list.empty')}>
        <Button
          icon="upload-file"
          label={t('staffShelters.import.title')}
          onPress={openImport}
        />
        <Button
          variant="secondary"
          icon="add"
          label={t('staffShelters.editor.addTitle')}
          onPress={openEditor}
        />
      </EmptyState>
    );

  return (
    <Screen
      isScrollable={false}
      title={t('home.tiles.shelters')}
      asOf={query.asOf}
      actions={
        <>
          <IconButton
            icon="upload-file"
            label={t('staffShelters.import.title')}
            onPress={openImport}
          />
          <IconButton
            icon="add"
            color="primary"
            label={t('staffShelters.editor.addTitle')}
            onPress={openEditor}
          />
        </>
      }
      footer={
        hasSelection && (
          <SelectionBar
            shelters={selectedShelters}
            onClear={() => setSelectedIds(new Set())}
          />
        )
      }
    >
      <FlatList
        data={visibleShelters}
        keyExtractor={shelter => shelter.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryStatus query={query} />
            {query.isLoading && <SkeletonCards />}
            {shelters.length > 0 && filters}
          </View>
        }
        ListEmptyComponent={query.data && emptyState}
        renderItem={({ item }) => (
          <StaffShelterCard
            shelter={item}
            isSelected={selectedIds.has(item.id)}
            isStatusConfirmed={query.freshness === 'current'}
            onSelectionChange={changeSelection}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  searchIcon: { paddingHorizontal: spacing.md },
});
