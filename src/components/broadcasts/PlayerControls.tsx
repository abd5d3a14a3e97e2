import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useIsLargeText } from '../../theme';
import { Chip, IconButton, Spinner, Text } from '../common';
import { SeekBar } from './SeekBar';
import type { Playback } from './usePlayback';

const SKIP_SEC = 10;
const SKIP_BUTTON_SIZE = 56;

interface PlayerControlsProps {
  playback: Playback;
  durationSec: number;
}

export function PlayerControls({ playback, durationSec }: PlayerControlsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const { status, positionSec } = playback;

  const isBuffering = status === 'buffering';
  const isActive = isBuffering || status === 'playing';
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
          {isBuffering && <Spinner />}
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

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  side: { flex: 1, alignItems: 'flex-start' },
  trailingSide: { minWidth: 60, alignItems: 'flex-end' },
  rate: { minWidth: 60, paddingHorizontal: spacing.xs },
});
