import { useTranslation } from 'react-i18next';

import { hazardMapKinds } from '../../../api/hazardMaps';
import { Notice, Screen, SkeletonCards } from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useHazardMapVersions } from '../../../queries/staffHazardMaps';
import { HazardMapSection } from './HazardMapSection';

export function StaffHazardMapsScreen() {
  const { t } = useTranslation();
  const query = useHazardMapVersions();
  const versions = query.data;

  return (
    <Screen
      title={t('home.tiles.hazardMaps')}
      asOf={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards />}
      {versions && (
        <>
          {hazardMapKinds.map(kind => (
            <HazardMapSection
              key={kind}
              kind={kind}
              versions={versions.filter(version => version.kind === kind)}
            />
          ))}
          <Notice message={t('staffShelters.maps.note')} />
        </>
      )}
    </Screen>
  );
}
