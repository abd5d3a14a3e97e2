import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The app's mark: the town's loudspeaker pole. */
export function AppMark({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.primary} />
        <Rect
          x={22.5}
          y={10}
          width={3}
          height={30}
          rx={1.5}
          fill={colors.onPrimary}
        />
        <Path
          d="M21 17.5 13 13.5v13l8-4zM27 17.5l8-4v13l-8-4z"
          fill={colors.onPrimary}
        />
        <Path
          d="M9 15q-3 5 0 10M39 15q3 5 0 10"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
