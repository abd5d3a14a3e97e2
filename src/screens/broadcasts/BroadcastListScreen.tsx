import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BroadcastCategory } from '../../api/broadcasts';
import {
  ChipSelect,
  IconButton,
  Screen,
  showToast,
} from '../../components/common';
import { useRecentBroadcasts } from '../../queries/broadcasts';
import { markAsHeard, useUnheardCount } from '../../stores/heardMarksStore';
import { spacing } from '../../theme';
import { BroadcastList } from './BroadcastList';

const categories: BroadcastCategory[] = ['emergency', 'evacuation', 'general'];

export function BroadcastListScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<BroadcastCategory>();
  const { data: broadcasts = [], asOf } = useRecentBroadcasts();
  const unheardCount = useUnheardCount(broadcasts);

  const markAllAsHeard = () => {
    markAsHeard(...broadcasts);
    showToast(t('broadcasts.markedAllHeard'));
  };

  return (
    <Screen
      isTitleShort
      title={t('broadcasts.listTitle')}
      asOf={asOf}
      isScrollable={false}
      actions={
        unheardCount > 0 && (
          <IconButton
            icon="done-all"
            label={t('broadcasts.markAllHeard')}
            onPress={markAllAsHeard}
          />
        )
      }
    >
      <View style={styles.filter}>
        <ChipSelect
          isScrollable
          label={t('broadcasts.categoryFilter')}
          options={[
            { value: undefined, label: t('common.all') },
            ...categories.map(value => ({
              value,
              label: t(`common.categories.${value}`),
            })),
          ]}
          value={category}
          onChange={setCategory}
        />
      </View>
      {/* The key resets the scroll position and paging for a new category. */}
      <BroadcastList key={category} category={category} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
