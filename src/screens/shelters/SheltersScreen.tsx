import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { usePosition } from '../../queries/position';
import { useShelters } from '../../queries/shelters';
import { NO_FILTERS } from '../../shelters/shelterFilters';
import {
  radii,
  shadows,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { SelectedShelterPanel } from './SelectedShelterPanel';
import { ShelterFilterBar } from './ShelterFilterBar';
import { ShelterList } from './ShelterList';
import { ShelterListEmptyState } from './ShelterListEmptyState';
import { ShelterListHeading } from './ShelterListHeading';
import { SheltersMap } from './SheltersMap';
import { useShelterList } from './useShelterList';

type ViewMode = 'list' | 'split' | 'map';

/** The filter bar floats over the map's top edge, and the sheet covers its bottom edge. */
const MAP_INSETS = { top: sizes.touchTarget + spacing.md, bottom: radii.sheet };
const MIN_SPLIT_WINDOW_HEIGHT = 620;

export function SheltersScreen({ navigation, route }: ScreenProps<'Shelters'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const query = useShelters();
  const { position } = usePosition();
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params });
  const shelters = useShelterList(query.shelters, filters, position);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedShelter = shelters.find(({ id }) => id === selectedId);

  const { height: windowHeight } = useWindowDimensions();
  const canSplit = !useIsLargeText() && windowHeight >= MIN_SPLIT_WINDOW_HEIGHT;
  const [chosenMode, setChosenMode] = useState<ViewMode>('split');
  const viewMode = chosenMode === 'split' && !canSplit ? 'list' : chosenMode;
  const isListShown = viewMode !== 'map' && !selectedShelter;

  const openShelter = useCallback(
    (shelterId: string) => navigation.navigate('ShelterDetail', { shelterId }),
    [navigation],
  );

  function changeViewMode(nextMode: ViewMode) {
    setSelectedId(null);
    setChosenMode(nextMode);
  }

  const heading = (
    <ShelterListHeading count={shelters.length}>
      {canSplit && (
        <IconButton
          icon={viewMode === 'list' ? 'expand-more' : 'expand-less'}
          label={
            viewMode === 'list'
              ? t('shelters.collapseList')
              : t('shelters.expandList')
          }
          onPress={() =>
            changeViewMode(viewMode === 'split' ? 'list' : 'split')
          }
        />
      )}
    </ShelterListHeading>
  );

  return (
    <Screen
      isTitleShort
      title={t('home.tiles.shelters')}
      asOf={query.asOf}
      isScrollable={false}
      actions={
        <IconButton
          color="text"
          icon={viewMode === 'map' ? 'format-list-bulleted' : 'map'}
          label={
            viewMode === 'map' ? t('shelters.showList') : t('shelters.showMap')
          }
          onPress={() => changeViewMode(viewMode === 'map' ? 'split' : 'map')}
        />
      }
    >
      <View
        style={
          viewMode === 'list' ? styles.filterBar : styles.floatingFilterBar
        }
      >
        <ShelterFilterBar filters={filters} onChange={setFilters} />
      </View>
      {viewMode !== 'list' && (
        <View style={styles.map}>
          <SheltersMap
            shelters={shelters}
            filters={filters}
            selectedId={selectedId}
            insets={MAP_INSETS}
            onSelect={setSelectedId}
          />
        </View>
      )}
      <View
        style={[
          styles.sheet,
          isListShown ? styles.listSheet : styles.compactSheet,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {selectedShelter ? (
          <SelectedShelterPanel
            shelter={selectedShelter}
            position={position}
            staleAsOf={query.staleAsOf}
            onOpenShelter={openShelter}
            onClose={() => setSelectedId(null)}
          />
        ) : (
          !isListShown && (
            <View style={{ paddingBottom: bottom }}>{heading}</View>
          )
        )}
        {isListShown && (
          <ShelterList
            query={query}
            shelters={shelters}
            position={position}
            header={heading}
            emptyState={
              <ShelterListEmptyState
                query={query}
                filters={filters}
                onClearFilters={() => setFilters(NO_FILTERS)}
              />
            }
            onOpenShelter={openShelter}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  floatingFilterBar: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
  },
  map: { flex: 1, marginBottom: -radii.sheet },
  sheet: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.raised,
  },
  listSheet: { flex: 1.1 },
  compactSheet: { maxHeight: '55%' },
});
