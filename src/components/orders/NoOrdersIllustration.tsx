import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../theme';

/** The card is the same in both themes, and keeps 4.5:1 over the whole gradient. */
export const CARD_COLORS = {
  start: '#1E3A8A',
  end: '#1D4ED8',
  content: '#FFFFFF',
};

export function HillsBackground() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 120"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={CARD_COLORS.start} />
            <Stop offset="1" stopColor={CARD_COLORS.end} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={120} fill="url(#sky)" />
        <Path
          d="M70 120C130 104 170 58 216 60s56 22 88 8 40-28 56-32v84z"
          fill={CARD_COLORS.content}
          opacity={0.08}
        />
        <Path
          d="M0 108c70-14 130 2 200-8s110-16 160-12v32H0z"
          fill={CARD_COLORS.content}
          opacity={0.08}
        />
      </Svg>
    </View>
  );
}

export function LoudspeakerPole() {
  return (
    <View aria-hidden style={styles.pole}>
      <Svg width={64} height={76} viewBox="0 0 64 76" opacity={0.9}>
        <Rect
          x={30.5}
          y={6}
          width={3}
          height={70}
          rx={1.5}
          fill={CARD_COLORS.content}
        />
        <Path
          d="M29 16 18 10v18l11-6zM35 16l11-6v18l-11-6z"
          fill={CARD_COLORS.content}
        />
        <Path
          d="M13 12q-4 7 0 14M6 7q-7 12 0 24M51 12q4 7 0 14M58 7q7 12 0 24"
          fill="none"
          stroke={CARD_COLORS.content}
          strokeWidth={1.5}
          strokeLinecap="round"
          opacity={0.6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pole: { alignSelf: 'flex-end', marginBottom: -spacing.xs },
});
