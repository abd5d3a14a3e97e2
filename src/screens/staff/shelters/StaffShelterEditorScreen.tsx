import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shelter } from '../../../api/shelters';
import {
  EmptyState,
  QueryStatus,
  Screen,
  SkeletonCards,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/routes';
import { usePublicQuery } from '../../../queries/publicQuery';
import { sheltersQuery } from '../../../queries/shelters';
import { ShelterEditor } from './ShelterEditor';

export function StaffShelterEditorScreen({
  route,
}: ScreenProps<'StaffShelterEditor'>) {
  return route.params ? (
    <StoredShelterEditor shelterId={route.params.shelterId} />
  ) : (
    <ShelterEditor />
  );
}

function StoredShelterEditor({ shelterId }: { shelterId: string }) {
  const { t } = useTranslation();
  const query = usePublicQuery(sheltersQuery);
  // Held in state, so that a refetch can neither replace nor unmount what is being typed.
  const [shelter, setShelter] = useState<Shelter>();

  if (shelter) {
    return <ShelterEditor shelter={shelter} onReload={setShelter} />;
  }
  const listedShelter = query.data?.items.find(({ id }) => id === shelterId);
  if (listedShelter) {
    setShelter(listedShelter);
    return null;
  }
  return (
    <Screen title={t('staffShelters.editor.editTitle')}>
      <QueryStatus query={query} />
      {query.isLoading && <SkeletonCards />}
      {query.data && (
        <EmptyState icon="search-off" title={t('shelters.detail.notFound')} />
      )}
    </Screen>
  );
}
