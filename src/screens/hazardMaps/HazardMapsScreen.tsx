import { useTranslation } from 'react-i18next';

import {
  Notice,
  QueryStatus,
  Screen,
  SkeletonCards,
  Text,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { useHazardMapEntries } from '../../queries/hazardMaps';
import { HazardMapCard } from './HazardMapCard';

export function HazardMapsScreen({ navigation }: ScreenProps<'HazardMaps'>) {
  const { t } = useTranslation();
  const query = useHazardMapEntries();
  const { entries } = query;
  const isLoading =
    !entries || (query.isLoading && entries.every(({ saved }) => !saved));

  return (
    <Screen
      title={t('home.tiles.hazardMaps')}
      asOf={query.asOf}
      onRefresh={query.refresh}
    >
      <Text color="textSecondary">{t('hazardMaps.introduction')}</Text>
      <QueryStatus query={query} />
      {isLoading ? (
        <SkeletonCards count={2} />
      ) : (
        entries.map(entry => (
          <HazardMapCard
            key={entry.kind}
            entry={entry}
            onPress={() =>
              navigation.navigate('HazardMapViewer', { kind: entry.kind })
            }
          />
        ))
      )}
      <Notice tone="neutral" message={t('hazardMaps.caution')} />
    </Screen>
  );
}
