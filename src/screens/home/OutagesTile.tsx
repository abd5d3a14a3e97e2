import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeHouseholds } from '../../feeds/outageAreas';
import { useLanguage } from '../../i18n';
import { hasOutageProvider, useOutages } from '../../queries/outages';
import { HomeTile } from './HomeTile';
import { useFeedSummary } from './useFeedSummary';

export function OutagesTile() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const outages = useOutages();
  const householdCount = outages.data?.totalHouseholds ?? 0;
  const hasOutage = householdCount > 0;
  const summary = useFeedSummary(outages, {
    activeText: hasOutage
      ? describeHouseholds(householdCount, language, t)
      : '',
    allClearText: t('outages.tile.empty'),
  });

  return (
    <HomeTile
      icon={hasOutage ? 'power-off' : 'bolt'}
      tone={hasOutage ? 'caution' : 'neutral'}
      title={t('home.tiles.outages')}
      summary={hasOutageProvider() ? summary : t('outages.tile.noProvider')}
      onPress={() => navigation.navigate('Outages')}
    />
  );
}
