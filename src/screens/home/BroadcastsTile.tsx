import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecentBroadcasts } from '../../queries/broadcasts';
import { useUnheardCount } from '../../stores/heardMarksStore';
import { HomeTile } from './HomeTile';

export function BroadcastsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: broadcasts = [], freshness } = useRecentBroadcasts();
  const unheardCount = useUnheardCount(broadcasts);

  function getSummary() {
    if (unheardCount > 0) {
      return t('broadcasts.unheardCount', { count: unheardCount });
    }
    if (freshness !== 'current') {
      return t('broadcasts.replayHint');
    }
    return broadcasts.length > 0
      ? t('broadcasts.allHeard')
      : t('broadcasts.empty');
  }

  return (
    <HomeTile
      isWide
      icon="campaign"
      tone="info"
      title={t('broadcasts.listTitle')}
      summary={getSummary()}
      onPress={() => navigation.navigate('BroadcastList')}
    />
  );
}
