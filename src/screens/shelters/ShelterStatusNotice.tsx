import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { InlineError, Notice } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import type { SheltersResult } from '../../queries/shelters';
import { useIsOnline } from '../../queries/useIsOnline';

interface ShelterStatusNoticeProps {
  query: Omit<SheltersResult, 'shelters'>;
  style?: StyleProp<ViewStyle>;
}

/** Says why the open status cannot be trusted. Renders nothing while it can, or is being checked. */
export function ShelterStatusNotice({
  query,
  style,
}: ShelterStatusNoticeProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { asOf, error, freshness, isRefreshing, refresh } = query;

  if (freshness === 'current' || (isOnline && isRefreshing && !error)) {
    return null;
  }
  const message = asOf
    ? t('shelters.notice.stale', { time: formatTimestamp(asOf) })
    : t('shelters.notice.unknown');
  return (
    <View style={style}>
      {isOnline && error ? (
        <InlineError
          message={message}
          isRetrying={isRefreshing}
          onRetry={refresh}
        />
      ) : (
        <Notice tone="caution" message={message} />
      )}
    </View>
  );
}
