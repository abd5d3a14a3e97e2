import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../../api/shelters';
import {
  IconButton,
  MAX_HEADER_FONT_SCALE,
  showToast,
  Text,
} from '../../../components/common';
import { StatusControl } from './StatusControl';

interface SelectionBarProps {
  shelters: readonly Shelter[];
  onClear: () => void;
}

/** Sets one status on every selected shelter. */
export function SelectionBar({ shelters, onClear }: SelectionBarProps) {
  const { t } = useTranslation();
  const title = t('staffShelters.list.selected', { number: shelters.length });

  function handleSaved() {
    showToast(t('staffShelters.status.saved'));
    onClear();
  }

  return (
    <>
      <View style={styles.header}>
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('staffShelters.list.clearSelection')}
          onPress={onClear}
        />
      </View>
      <StatusControl label={title} shelters={shelters} onSaved={handleSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
