import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, useRefreshControl } from '../../components/common';
import { ShelterRow } from '../../components/shelters/ShelterRow';
import type { SheltersResult } from '../../queries/shelters';
import type { Coordinate } from '../../shelters/distance';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { spacing } from '../../theme';
import { LocationRow } from './LocationRow';
import { ShelterStatusNotice } from './ShelterStatusNotice';

interface ShelterListProps {
  query: SheltersResult;
  /** The query's shelters, filtered and sorted. */
  shelters: ListedShelter[];
  position: Coordinate | null;
  header?: ReactElement;
  emptyState: ReactElement;
  onOpenShelter: (shelterId: string) => void;
}

export function ShelterList({
  query,
  shelters,
  position,
  header,
  emptyState,
  onOpenShelter,
}: ShelterListProps) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refresh);

  return (
    <FlatList
      data={shelters}
      keyExtractor={shelter => shelter.id}
      renderItem={({ item }) => (
        <ShelterRow
          shelter={item}
          position={position}
          staleAsOf={query.staleAsOf}
          onPress={onOpenShelter}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          <ShelterStatusNotice query={query} style={styles.notice} />
          <LocationRow />
          <Divider />
        </>
      }
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
