import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { getShelterName } from '../../shelters/shelterName';
import {
  isAcceptingPeople,
  type ListedShelter,
} from '../../shelters/shelterStatus';
import { getDistrictName } from '../../town/townConfig';
import { Button, CheckboxRow, ListGroup, Notice } from '../common';

interface ShelterPickerProps {
  /** In display order. */
  shelters: ListedShelter[];
  value: string[];
  onChange: (shelterIds: string[]) => void;
  /** Returns a second line below a shelter's district. */
  getNote?: (shelter: ListedShelter) => string | undefined;
}

const COLLAPSED_ROW_COUNT = 20;

export function ShelterPicker({
  shelters,
  value,
  onChange,
  getNote,
}: ShelterPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleShelters = shelters.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || value.includes(id),
  );

  function describeShelter(shelter: ListedShelter): string {
    const facts = [
      shelter.districtId && getDistrictName(shelter.districtId, language),
      isAcceptingPeople(shelter.status) &&
        t(`shelters.status.${shelter.status}`),
    ];
    return [facts.filter(Boolean).join(' · '), getNote?.(shelter)]
      .filter(Boolean)
      .join('\n');
  }

  if (shelters.length === 0) {
    return (
      <Notice tone="caution" message={t('staffOrders.fields.noShelters')} />
    );
  }
  return (
    <>
      <ListGroup role="group" aria-label={t('staffOrders.fields.shelters')}>
        {visibleShelters.map(shelter => {
          const name = getShelterName(shelter, language);
          return (
            <CheckboxRow
              key={shelter.id}
              title={name.text}
              titleLanguage={name.language}
              subtitle={describeShelter(shelter)}
              isChecked={value.includes(shelter.id)}
              onChange={isChecked =>
                onChange(
                  isChecked
                    ? [...value, shelter.id]
                    : value.filter(id => id !== shelter.id),
                )
              }
            />
          );
        })}
      </ListGroup>
      {visibleShelters.length < shelters.length && (
        <Button
          variant="text"
          label={t('staffOrders.fields.showAllShelters', {
            number: formatNumber(shelters.length),
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
