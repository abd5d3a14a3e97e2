import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { HazardMapKind } from '../../api/hazardMaps';
import { Icon } from '../../components/common';
import { radii, spacing, useTheme } from '../../theme';

const RIDGE_PATHS = [
  'M60 104 150 58l30 14 62-50 34 22 44-40 40 22v78z',
  'M130 104c50-4 84-22 116-46s66-40 114-46v92z',
  'M214 104c40-8 62-26 86-42s40-20 60-22v64z',
];
const FALLING_ROCKS_PATH =
  'm236 34 11-3 7 8-4 10-11 1-6-8zm-30 24 9-3 6 7-3 8-9 1-5-6zm-28 20 7-2 4 5-2 7-7 1-4-5zm33-38 4-2 4 4-2 5-6-1zm-25 20 4-1 2 4-3 4-4-2z';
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
            {RIDGE_PATHS.map(path => (
              <Path key={path} d={path} fillOpacity={0.14} />
            ))}
            <Path d={FALLING_ROCKS_PATH} />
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
