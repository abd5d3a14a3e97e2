import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../queries/useIsOnline';
import type { AudioTrack } from '../../services';
import { Button } from '../common';
import { PlayerControls } from './PlayerControls';
import { PlayerMessage } from './PlayerMessage';
import { usePlayback } from './usePlayback';

const HEARD_POSITION_SEC = 5;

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
  const isOnline = useIsOnline();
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

  return (
    <PlayerControls
      playback={playback}
      durationSec={playback.durationSec || expectedDurationSec}
    />
  );
}
