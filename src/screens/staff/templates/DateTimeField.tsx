import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  ListGroup,
  ListRow,
  Section,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { DateDialog } from './DateDialog';
import { TimeDialog } from './TimeDialog';
import { toInstant, toTownDateTime, type TownDateTime } from './townDateTime';

interface DateTimeFieldProps {
  title: string;
  value: TownDateTime;
  onChange: (value: TownDateTime) => void;
  hasNowButton?: boolean;
  error?: string;
}

/** Selects a date and a time in the town's zone, by taps alone. */
export function DateTimeField({
  title,
  value,
  onChange,
  hasNowButton = false,
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const [openDialog, setOpenDialog] = useState<'date' | 'time' | null>(null);
  const instant = toInstant(value);

  function applyChange(change: Partial<TownDateTime>) {
    setOpenDialog(null);
    onChange({ ...value, ...change });
  }

  return (
    <Section title={title}>
      <FieldError message={error} />
      <ListGroup role="group" aria-label={title}>
        <ListRow
          icon="event"
          title={t('staffOrders.fields.date')}
          value={formatDay(instant)}
          onPress={() => setOpenDialog('date')}
        />
        <ListRow
          icon="schedule"
          title={t('staffOrders.fields.time')}
          value={
            value.minuteOfDay === null
              ? t('staffOrders.fields.choose')
              : formatTime(instant)
          }
          onPress={() => setOpenDialog('time')}
        />
        {hasNowButton && (
          <Button
            variant="text"
            label={t('staffOrders.fields.now')}
            onPress={() => onChange(toTownDateTime(Date.now()))}
          />
        )}
      </ListGroup>
      {openDialog === 'date' && (
        <DateDialog
          dayIndex={value.dayIndex}
          onSelect={dayIndex => applyChange({ dayIndex })}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'time' && (
        <TimeDialog
          minuteOfDay={value.minuteOfDay}
          onSelect={minuteOfDay => applyChange({ minuteOfDay })}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </Section>
  );
}
