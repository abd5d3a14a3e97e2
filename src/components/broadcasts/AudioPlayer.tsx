import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../queries/useIsOnline';
import type { AudioTrack } from '../../services';
import { spacing, useIsLargeText, useTheme } from '../../theme';
import {
  Button,
  Chip,
  Icon,
  IconButton,
  type IconName,
  MAX_HEADER_FONT_SCALE,
  Text,
} from '../common';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

const HEARD_POSITION_SEC = 5;
const SKIP_SEC = 10;
const SKIP_BUTTON_SIZE = 56;

interface AudioPlayerProps {
  track: AudioTrack;
  /** Used until the stream reports its own duration. */
  expectedDurationSec: number;
  shouldAutoplay: boolean;
  /** Called at 5 seconds of playback, or at the end of shorter audio. */
  onHeard: () => void;
}

export function AudioPlayer({
  track,
  expectedDurationSec,
  shouldAutoplay,
  onHeard,
}: AudioPlayerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const playback = usePlayback(track);
  const { status, positionSec } = playback;

  const reportHeard = useEffectEvent(onHeard);
  const isHeard =
    status === 'ended' ||
    (status === 'playing' && positionSec >= HEARD_POSITION_SEC);
  useEffect(() => {
    if (isHeard) {
      reportHeard();
    }
  }, [isHeard]);

  const startAutoplay = useEffectEvent(() => isOnline && playback.play());
  useEffect(() => {
    if (shouldAutoplay) {
      startAutoplay();
    }
  }, [shouldAutoplay]);

  // Audio that is already buffered plays on, and must remain pausable.
  if (!isOnline && status !== 'playing') {
    return (
      <PlayerMessage
        icon="cloud-off"
        message={t('broadcasts.player.offline')}
      />
    );
  }
  if (status === 'error') {
    return (
      <>
        <PlayerMessage
          isAlert
          icon="error-outline"
          message={t('broadcasts.player.failed')}
        />
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={playback.play}
        />
      </>
    );
  }

  const isBuffering = status === 'buffering';
  const isActive = isBuffering || status === 'playing';
  const durationSec = playback.durationSec || expectedDurationSec;
  const rateLabel = `${formatNumber(playback.rate, { minimumFractionDigits: 1 })}×`;
  const skipBy = (offsetSec: number) =>
    playback.seekTo(
      Math.min(durationSec, Math.max(0, positionSec + offsetSec)),
    );

  return (
    <View>
      {!isLargeText && (
        <Text variant="label" color="textSecondary">
          {t('broadcasts.player.title')}
        </Text>
      )}
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={playback.seekTo}
      />
      <View style={styles.controls}>
        <View style={isLargeText ? undefined : styles.side}>
          {isBuffering && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
          )}
        </View>
        <IconButton
          icon="replay-10"
          size={SKIP_BUTTON_SIZE}
          color="text"
          label={t('broadcasts.player.skipBack')}
          onPress={() => skipBy(-SKIP_SEC)}
        />
        <IconButton
          variant="filled"
          size={60}
          icon={isActive ? 'pause' : 'play-arrow'}
          label={
            isActive
              ? t('broadcasts.player.pause')
              : t('broadcasts.player.play')
          }
          onPress={isActive ? playback.pause : playback.play}
        />
        <IconButton
          icon="forward-10"
          size={SKIP_BUTTON_SIZE}
          color="text"
          label={t('broadcasts.player.skipForward')}
          onPress={() => skipBy(SKIP_SEC)}
        />
        <View style={[styles.side, styles.trailingSide]}>
          <Chip
            label={rateLabel}
            language="en"
            aria-label={t('broadcasts.player.speed', { rate: rateLabel })}
            onPress={playback.cycleRate}
            style={styles.rate}
          />
        </View>
      </View>
    </View>
  );
}

function PlayerMessage({
  icon,
  message,
  isAlert = false,
}: {
  icon: IconName;
  message: string;
  isAlert?: boolean;
}) {
  const color = isAlert ? 'caution' : 'textSecondary';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.message}>
      <Icon name={icon} color={color} />
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.messageText}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  side: { flex: 1, alignItems: 'flex-start' },
  trailingSide: { minWidth: 60, alignItems: 'flex-end' },
  rate: { minWidth: 60, paddingHorizontal: spacing.xs },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  messageText: { flex: 1 },
});
