import { useTranslation } from 'react-i18next';

import {
  FieldError,
  Notice,
  QueryStatus,
  Section,
} from '../../../components/common';
import { ShelterPicker } from '../../../components/staff/ShelterPicker';
import { useLanguage } from '../../../i18n';
import { useShelters } from '../../../queries/shelters';
import { sortByName } from '../../../shelters/shelterName';

interface SheltersFieldProps {
  value: string[];
  onChange: (shelterIds: string[]) => void;
  error?: string;
}

export function SheltersField({ value, onChange, error }: SheltersFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shelters, ...query } = useShelters();

  return (
    <>
      <Notice message={t('staffOrders.templates.sheltersNote')} />
      <Section title={t('staffOrders.fields.shelters')}>
        <FieldError message={error} />
        <QueryStatus query={{ ...query, data: shelters }} />
        <ShelterPicker
          shelters={sortByName(
            shelters.filter(({ type }) => type === 'shelter'),
            language,
          )}
          value={value}
          onChange={onChange}
        />
      </Section>
    </>
  );
}
