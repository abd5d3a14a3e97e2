import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Chip,
  ChipGroup,
  Dialog,
  Section,
} from '../../../components/common';

interface TimeDialogProps {
  minuteOfDay: number | null;
  onSelect: (minuteOfDay: number) => void;
  onCancel: () => void;
}

const MINUTE_STEP = 5;

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from(
  { length: minutesInHour / MINUTE_STEP },
  (_, index) => index * MINUTE_STEP,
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
      footer={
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
      }
      onCancel={onCancel}
    >
      <NumberGrid
        title={t('staffOrders.fields.hour')}
        options={HOURS}
        digitCount={1}
        value={hour}
        onChange={setHour}
      />
      <NumberGrid
        title={t('staffOrders.fields.minute')}
        options={MINUTES}
        digitCount={2}
        value={minute}
        onChange={setMinute}
      />
    </Dialog>
  );
}

interface NumberGridProps {
  title: string;
  options: number[];
  /** Shorter numbers get leading zeros. */
  digitCount: number;
  value: number | null;
  onChange: (value: number) => void;
}

function NumberGrid({
  title,
  options,
  digitCount,
  value,
  onChange,
}: NumberGridProps) {
  return (
    <Section title={title}>
      <ChipGroup role="radiogroup" label={title}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={String(option).padStart(digitCount, '0')}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Four columns divide both 24 hours and 12 steps of minutes.
  cell: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 },
});
