import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { HazardMapKind } from '../../api/hazardMaps';
import { Icon } from '../../components/common';
import { radii, spacing, useTheme } from '../../theme';

const CONTOUR_PATHS = [
  'M-10 96C40 60 90 104 150 74S250 8 370 44',
  'M-10 74C44 38 96 80 148 52S246-14 370 20',
  'M-10 52C48 16 100 56 146 30S240-36 370-4',
  'M-10 118C36 82 86 128 152 96S254 30 370 68',
  'M60 132C110 146 120 140 160 116S262 54 370 92',
];
const DEBRIS_FAN_PATH =
  'M236 14c-4 22-22 40-24 58-2 22 84 30 94 4 8-22-44-34-70-62z';
const DEBRIS_CORE_PATH =
  'M236 14c-1 14-8 26-6 38 2 14 38 14 40 0 1-12-22-22-34-38z';
const SEISMOGRAM_PATH =
  'M120 58h52l4-3 4 6 4-7 4 8 4-9 4 10 4-8 4 6 4-7 4 8 4-9 4 11 5-26 5 42 5-54 5 62 5-66 5 64 5-54 5 44 5-40 5 34 5-28 5 24 5-20 5 16 5-14 5 11 5-9 5 7 5-5 5 3 5-2h30';
const SHAKING_RADII = [150, 116, 84, 54, 26];

/** A decorative, abstract banner. It is not a real map, so it marks no real place as safe. */
export function HazardMapIllustration({ kind }: { kind: HazardMapKind }) {
  const { colors } = useTheme();
  const tone = kind === 'landslide' ? 'caution' : 'emergency';

  return (
    <View
      aria-hidden
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Svg
        viewBox="0 0 360 104"
        preserveAspectRatio="xMaxYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        {kind === 'landslide' ? (
          <G fill={colors[tone]}>
            {CONTOUR_PATHS.map(path => (
              <Path
                key={path}
                d={path}
                fill="none"
                stroke={colors[tone]}
                strokeOpacity={0.22}
                strokeWidth={1.5}
              />
            ))}
            <Path d={DEBRIS_FAN_PATH} fillOpacity={0.2} />
            <Path d={DEBRIS_CORE_PATH} fillOpacity={0.4} />
          </G>
        ) : (
          <G fill={colors[tone]} fillOpacity={0.08}>
            {SHAKING_RADII.map(radius => (
              <Circle key={radius} cx={262} cy={58} r={radius} />
            ))}
            <Path
              d={SEISMOGRAM_PATH}
              fill="none"
              stroke={colors[tone]}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </G>
        )}
      </Svg>
      <View style={[styles.icon, { backgroundColor: colors.surface }]}>
        <Icon name={kind} size={32} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 104, justifyContent: 'center' },
  icon: {
    width: 56,
    height: 56,
    marginLeft: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
