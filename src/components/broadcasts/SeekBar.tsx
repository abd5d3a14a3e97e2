import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing, useTheme } from '../../theme';
import { formatDuration } from '../../utils/time';
import { Text } from '../common';

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // During a drag the slider's value stays at `startSec`, or playback would move the thumb.
  const [drag, setDrag] = useState<{
    startSec: number;
    currentSec: number;
  } | null>(null);
  const isDraggingRef = useRef(false);
  const displayedSec = drag?.currentSec ?? positionSec;

  function handleValueChange(currentSec: number) {
    if (isDraggingRef.current) {
      setDrag(current => current && { ...current, currentSec });
    } else {
      // A screen reader changes the value without a drag.
      onSeek(currentSec);
    }
  }

  return (
    <View style={styles.row}>
      <TimeLabel seconds={displayedSec} />
      <Slider
        aria-label={t('broadcasts.player.position')}
        // The native slider ignores `aria-label`.
        accessibilityLabel={t('broadcasts.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(displayedSec)}
        aria-valuetext={formatDuration(displayedSec)}
        tapToSeek
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        onSlidingStart={() => {
          isDraggingRef.current = true;
          setDrag({ startSec: positionSec, currentSec: positionSec });
        }}
        onValueChange={handleValueChange}
        onSlidingComplete={targetSec => {
          isDraggingRef.current = false;
          setDrag(null);
          onSeek(targetSec);
        }}
        style={styles.slider}
      />
      <TimeLabel seconds={durationSec} />
    </View>
  );
}

function TimeLabel({ seconds }: { seconds: number }) {
  return (
    <Text
      variant="secondary"
      color="textSecondary"
      language="en"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.time}
    >
      {formatDuration(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  time: { fontVariant: ['tabular-nums'] },
});
