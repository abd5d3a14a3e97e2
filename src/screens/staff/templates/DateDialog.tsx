import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, RadioRow } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { getDayIndex } from '../../../utils/time';
import { useNow } from '../../../utils/useNow';
import { toInstant } from './townDateTime';

interface DateDialogProps {
  dayIndex: number;
  onSelect: (dayIndex: number) => void;
  onCancel: () => void;
}

/** Yesterday, for a sighting, up to two months ahead, for a drill. */
const DAY_OFFSETS = Array.from({ length: 62 }, (_, index) => index - 1);

export function DateDialog({ dayIndex, onSelect, onCancel }: DateDialogProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const todayIndex = getDayIndex(useNow());
  const title = t('staffOrders.fields.date');

  return (
    <Dialog
      isVisible
      title={title}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {DAY_OFFSETS.map(offset => todayIndex + offset).map(option => (
          <RadioRow
            key={option}
            title={formatDay(
              toInstant({ dayIndex: option, minuteOfDay: null }),
            )}
            isSelected={option === dayIndex}
            onSelect={() => onSelect(option)}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
