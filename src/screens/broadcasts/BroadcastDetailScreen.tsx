import { useTranslation } from 'react-i18next';

import { resolveServerUrl } from '../../api/client';
import { AudioPlayer } from '../../components/broadcasts/AudioPlayer';
import {
  Button,
  EmptyState,
  QueryStatus,
  Screen,
  SkeletonCards,
} from '../../components/common';
import { useLanguage } from '../../i18n';
import { getBroadcastText } from '../../i18n/broadcastText';
import type { ScreenProps } from '../../navigation/routes';
import { useBroadcast } from '../../queries/broadcastDetail';
import { markAsHeard } from '../../stores/heardMarksStore';
import { BroadcastArticle } from './BroadcastArticle';
import { ShareButton } from './ShareButton';

export function BroadcastDetailScreen({
  navigation,
  route,
}: ScreenProps<'BroadcastDetail'>) {
  const { broadcastId, shouldAutoplay = false } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useBroadcast(broadcastId);
  const { data: broadcast } = query;
  const title = t('broadcasts.detailTitle');

  if (query.isWithdrawn || query.isNotFound) {
    return (
      <Screen isTitleShort title={title}>
        <EmptyState
          icon={query.isWithdrawn ? 'block' : 'search-off'}
          title={
            query.isWithdrawn
              ? t('broadcasts.withdrawn')
              : t('broadcasts.notFound')
          }
          message={t('broadcasts.checkLatest')}
        >
          <Button
            label={t('broadcasts.showAll')}
            onPress={() => navigation.popTo('BroadcastList')}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (!broadcast) {
    return (
      <Screen isTitleShort title={title} onRefresh={query.refresh}>
        {query.isLoading ? (
          <SkeletonCards count={2} />
        ) : (
          <>
            <QueryStatus query={query} />
            <EmptyState
              icon="cloud-off"
              title={t('broadcasts.loadFailed')}
              message={t('orders.unconfirmed.advice')}
            />
          </>
        )}
      </Screen>
    );
  }

  // The keys reset playback for new audio, and reading progress for new text.
  return (
    <Screen
      isTitleShort
      title={title}
      asOf={query.asOf}
      isScrollable={false}
      actions={<ShareButton broadcast={broadcast} />}
      footer={
        broadcast.audioUrl && (
          <AudioPlayer
            key={broadcast.audioUrl}
            track={{
              url: resolveServerUrl(broadcast.audioUrl),
              title: getBroadcastText(broadcast, language).title,
            }}
            expectedDurationSec={broadcast.audioDurationSec}
            shouldAutoplay={shouldAutoplay}
            onHeard={() => markAsHeard(broadcast)}
          />
        )
      }
    >
      <BroadcastArticle
        key={`${broadcast.id} ${broadcast.correctedAt}`}
        broadcast={broadcast}
        query={query}
      />
    </Screen>
  );
}
