import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../../components/common';
import { useShelters } from '../../../queries/shelters';
import { useStaffUser } from '../../../queries/staffSession';
import { useSystemStatus } from '../../../queries/systemStatus';

export function RecordsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useStaffUser()?.role === 'admin';
  const draftCount = useSystemStatus().data?.draftCount ?? 0;
  const openShelterCount = useShelters().shelters.filter(
    ({ status }) => status !== 'closed' && status !== 'unknown',
  ).length;

  return (
    <Section title={t('staff.console.records')}>
      <ListGroup>
        <ListRow
          icon="campaign"
          title={t('broadcasts.listTitle')}
          value={
            draftCount > 0
              ? t('staff.console.draftCount', { count: draftCount })
              : undefined
          }
          onPress={() => navigation.navigate('StaffBroadcasts')}
        />
        <ListRow
          icon="night-shelter"
          title={t('home.tiles.shelters')}
          value={
            openShelterCount > 0
              ? t('staff.console.openShelterCount', { count: openShelterCount })
              : undefined
          }
          onPress={() => navigation.navigate('StaffShelters')}
        />
        <ListRow
          icon="map"
          title={t('home.tiles.hazardMaps')}
          onPress={() => navigation.navigate('StaffHazardMaps')}
        />
        {isAdmin && (
          <ListRow
            icon="group"
            title={t('staff.console.staffAccounts')}
            onPress={() => navigation.navigate('StaffUsers')}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="history"
            title={t('staff.console.auditLog')}
            onPress={() => navigation.navigate('StaffAuditLog')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
