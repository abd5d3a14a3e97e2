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
  'M214 14c10 20 14 44 2 76 26 14 62 8 82-12-34-14-62-36-84-64z';
const DEBRIS_CORE_PATH =
  'M214 14c8 14 13 28 13 44 12 3 22 0 29-7-16-10-30-22-42-37z';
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
              d="M176 58h48l8-14 10 30 12-48 14 62 10-42 8 18 6-6h68"
              fill="none"
              stroke={colors[tone]}
              strokeWidth={2.5}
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
