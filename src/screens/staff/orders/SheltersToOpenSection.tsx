import { useTranslation } from 'react-i18next';

import type { EvacuationOrder } from '../../../api/evacuationOrders';
import type { Schemas } from '../../../api/types';
import { Notice, QueryStatus, Section } from '../../../components/common';
import { ShelterPicker } from '../../../components/staff/ShelterPicker';
import { useLanguage } from '../../../i18n';
import { useShelters } from '../../../queries/shelters';
import { sortByName } from '../../../shelters/shelterName';
import type { ListedShelter } from '../../../shelters/shelterStatus';
import { getOmissionReason, listSheltersToOffer } from './orderForm';

interface SheltersToOpenSectionProps {
  hazard: Schemas['Hazard'] | undefined;
  districtIds: string[];
  activeOrders: EvacuationOrder[];
  value: string[];
  onChange: (shelterIds: string[]) => void;
}

export function SheltersToOpenSection({
  hazard,
  districtIds,
  activeOrders,
  value,
  onChange,
}: SheltersToOpenSectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shelters, ...query } = useShelters();

  function describeOmission(shelter: ListedShelter): string | undefined {
    const reason = getOmissionReason(shelter, activeOrders);
    return (
      reason &&
      t('staffOrders.editor.notNamed', {
        reason: t(`staffOrders.editor.reasons.${reason}`),
      })
    );
  }

  return (
    <Section title={t('staffOrders.editor.openShelters')}>
      {hazard ? (
        <>
          <QueryStatus query={{ ...query, data: shelters }} />
          <ShelterPicker
            shelters={listSheltersToOffer(
              sortByName(shelters, language),
              hazard,
              districtIds,
            )}
            value={value}
            onChange={onChange}
            getNote={describeOmission}
          />
        </>
      ) : (
        <Notice
          tone="neutral"
          message={t('staffOrders.editor.chooseHazardFirst')}
        />
      )}
    </Section>
  );
}
