import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { PublicQueryResult } from '../../queries/publicQuery';

interface FeedSummaryTexts {
  /** Describes what is happening; empty when nothing is. */
  activeText: string;
  /** Says that nothing is happening, which only current data may. */
  allClearText: string;
}

/** Returns the summary line of a tile whose data comes from an outside feed. */
export function useFeedSummary(
  { asOf, freshness, isLoading }: PublicQueryResult<unknown>,
  { activeText, allClearText }: FeedSummaryTexts,
): string {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();

  if (asOf === undefined) {
    return isLoading ? t('common.loading') : t('weather.tile.unknown');
  }
  if (freshness === 'current') {
    return activeText || allClearText;
  }
  const time = formatTimestamp(asOf);
  return activeText
    ? `${activeText}\n${t('common.asOf', { time })}`
    : t('weather.tile.staleEmpty', { time });
}
