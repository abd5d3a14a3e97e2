import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherReport } from '../../api/weather';
import {
  AsOfLabel,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  SkeletonCards,
  Text,
} from '../../components/common';
import { Attribution } from '../../components/feeds/Attribution';
import { FeedError } from '../../components/feeds/FeedError';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { useWeather } from '../../queries/weather';
import { spacing, useIsLargeText } from '../../theme';
import { NoticeCard } from './NoticeCard';

export function WeatherScreen({ navigation }: ScreenProps<'Weather'>) {
  const { t } = useTranslation();
  const weather = useWeather({ shouldRefreshOnMount: true });

  return (
    <Screen
      isTitleShort
      title={t('home.tiles.weather')}
      asOf={weather.asOf}
      onRefresh={weather.refresh}
    >
      <FeedError
        query={weather}
        providerErrorTitle={t('weather.agencyUnreachable')}
        isBackup={weather.data?.source === 'backup'}
      />
      <WeatherContent weather={weather} />
      <ListGroup>
        <ListRow
          isTitleStrong
          icon="help-outline"
          title={t('weather.levels.title')}
          onPress={() => navigation.navigate('AlertLevels')}
        />
      </ListGroup>
      <Attribution text={t('weather.attribution')} />
    </Screen>
  );
}

function WeatherContent({
  weather,
}: {
  weather: PublicQueryResult<WeatherReport>;
}) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  const { data: report, freshness, isLoading } = weather;
  const isCurrent = freshness === 'current';

  if (isLoading) {
    return <SkeletonCards />;
  }
  if (!report) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('weather.unknown.title')}
        message={t('weather.unknown.message')}
      />
    );
  }
  const time = formatTimestamp(report.fetchedAt);
  const count = report.items.length;
  if (count === 0) {
    return isCurrent ? (
      <EmptyState
        icon="check"
        tone="success"
        title={t('weather.empty')}
        message={t('common.asOf', { time })}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('weather.staleEmpty', { time })}
        message={t('weather.unknown.message')}
      />
    );
  }
  return (
    <>
      <View style={styles.summary}>
        <Text
          role="heading"
          variant={isLargeText ? 'heading' : 'title'}
          style={styles.title}
        >
          {isCurrent
            ? t('weather.noticeCount', { count })
            : t('weather.staleNoticeCount', { count })}
        </Text>
        <AsOfLabel asOf={report.fetchedAt} />
      </View>
      {report.items.map(notice => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
