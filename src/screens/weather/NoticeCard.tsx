import { useTranslation } from 'react-i18next';

import type { WeatherNotice } from '../../api/weather';
import { Card, Text } from '../../components/common';
import { LevelHeading } from '../../components/weather/LevelHeading';
import { getNoticeBadge } from '../../components/weather/noticeBadge';
import {
  getNoticeAction,
  getNoticeHazard,
  getNoticeName,
} from '../../feeds/weatherNotices';
import { useFormatters } from '../../hooks/useFormatters';
import { isWarning } from '../../queries/weather';

export function NoticeCard({ notice }: { notice: WeatherNotice }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const issued = t('weather.issuedAt', {
    time: formatTimestamp(notice.issuedAt),
  });
  const expiry = notice.expiresAt
    ? t('weather.expiresAt', { time: formatTimestamp(notice.expiresAt) })
    : t('weather.untilLifted');
  // The agency's headline may concern other towns, so it is a last resort.
  const needsHeadline =
    getNoticeHazard(notice) === 'other' && notice.text !== '';

  return (
    <Card>
      <LevelHeading
        {...getNoticeBadge(notice)}
        title={getNoticeName(notice, t)}
        subtitle={`${issued} · ${expiry}`}
      />
      {notice.riverName ? (
        <Text variant="bodyStrong">
          {t('weather.river', { riverName: notice.riverName })}
        </Text>
      ) : null}
      <Text color={isWarning(notice) ? 'text' : 'textSecondary'}>
        {getNoticeAction(notice, t)}
      </Text>
      {needsHeadline && (
        <Text variant="secondary" color="textSecondary">
          {t('weather.headline', { text: notice.text })}
        </Text>
      )}
    </Card>
  );
}
