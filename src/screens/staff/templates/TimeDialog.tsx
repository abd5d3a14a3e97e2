import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ChipSelect,
  Dialog,
  Section,
} from '../../../components/common';

interface TimeDialogProps {
  minuteOfDay: number | null;
  onSelect: (minuteOfDay: number) => void;
  onCancel: () => void;
}

const MINUTE_STEP = 5;

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: String(hour),
}));
const MINUTE_OPTIONS = Array.from(
  { length: minutesInHour / MINUTE_STEP },
  (_, index) => ({
    value: index * MINUTE_STEP,
    label: String(index * MINUTE_STEP).padStart(2, '0'),
  }),
);

export function TimeDialog({
  minuteOfDay,
  onSelect,
  onCancel,
}: TimeDialogProps) {
  const { t } = useTranslation();
  const [hour, setHour] = useState(
    minuteOfDay === null ? null : Math.floor(minuteOfDay / minutesInHour),
  );
  const [minute, setMinute] = useState((minuteOfDay ?? 0) % minutesInHour);

  return (
    <Dialog
      isVisible
      title={t('staffOrders.fields.japanTime')}
      onCancel={onCancel}
    >
      <Section title={t('staffOrders.fields.hour')}>
        <ChipSelect
          label={t('staffOrders.fields.hour')}
          options={HOUR_OPTIONS}
          value={hour}
          onChange={setHour}
        />
      </Section>
      <Section title={t('staffOrders.fields.minute')}>
        <ChipSelect
          label={t('staffOrders.fields.minute')}
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={setMinute}
        />
      </Section>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          label={t('staffOrders.fields.done')}
          isDisabled={hour === null}
          onPress={() => onSelect((hour ?? 0) * minutesInHour + minute)}
        />
      </ButtonRow>
    </Dialog>
  );
}
