import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EvacuationOrder } from '../../api/evacuationOrders';
import { listRecommendableShelters } from '../../orders/shelterRecommendation';
import { usePosition } from '../../queries/position';
import { useShelters } from '../../queries/shelters';
import { sortByDistance } from '../../shelters/distance';
import { Button, Notice } from '../common';
import { RecommendedShelter } from './RecommendedShelter';

/** Says where to go while `orders` are active, or why the app cannot. */
export function ShelterGuidance({ orders }: { orders: EvacuationOrder[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shelters, freshness, asOf } = useShelters();
  const { position } = usePosition();

  const isCurrent = freshness === 'current';
  const hazards = orders.map(order => order.hazard);
  const candidates = listRecommendableShelters(shelters, orders);
  const [nearest] = position ? sortByDistance(candidates, position) : [];

  if (position && nearest) {
    return (
      <RecommendedShelter
        shelter={nearest}
        position={position}
        staleAsOf={isCurrent ? undefined : asOf}
      />
    );
  }
  if (isCurrent && candidates.length > 0) {
    return (
      <Button
        icon="night-shelter"
        label={t('orders.shelter.seeOpen')}
        onPress={() =>
          navigation.navigate('Shelters', { isOpenOnly: true, hazards })
        }
      />
    );
  }
  return (
    <Notice
      tone="caution"
      message={t(isCurrent ? 'orders.shelter.none' : 'shelters.notice.unknown')}
    >
      <Button
        variant="secondary"
        label={t('orders.shelter.seeSuitable')}
        onPress={() => navigation.navigate('Shelters', { hazards })}
      />
    </Notice>
  );
}
