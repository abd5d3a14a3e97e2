import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, LevelBadge, ListRow } from '../../components/common';
import { LevelHeading } from '../../components/weather/LevelHeading';
import { getNoticeBadge } from '../../components/weather/noticeBadge';
import { getNoticeTitle } from '../../feeds/weatherNotices';
import { useFormatters } from '../../hooks/useFormatters';
import { isWarning, useWeather } from '../../queries/weather';
import { useIsLargeText } from '../../theme';

/** Shows the most severe warning. A stale one stays, with its time. */
export function WeatherBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  const { data: report, freshness } = useWeather();
  const [warning, ...otherWarnings] = report?.items.filter(isWarning) ?? [];

  if (!report || !warning) {
    return null;
  }
  const details = [
    freshness === 'current'
      ? t('weather.banner.issuedAt', {
          time: formatTimestamp(warning.issuedAt),
        })
      : t('common.asOf', { time: formatTimestamp(report.fetchedAt) }),
  ];
  if (otherWarnings.length > 0) {
    details.push(t('weather.banner.more', { number: otherWarnings.length }));
  }
  const badge = getNoticeBadge(warning);
  const texts = {
    title: getNoticeTitle(warning, t),
    subtitle: details.join(isLargeText ? '\n' : ' · '),
  };
  const openWeather = () => navigation.navigate('Weather');

  return isLargeText ? (
    <Card onPress={openWeather}>
      <LevelHeading {...badge} {...texts} />
    </Card>
  ) : (
    <Card isPadded={false}>
      <ListRow
        isTitleStrong
        leading={<LevelBadge {...badge} />}
        {...texts}
        onPress={openWeather}
      />
    </Card>
  );
}
