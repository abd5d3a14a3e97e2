import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { appMark } from '../../assets/appMark';
import { useTheme } from '../../theme';

/** The app's mark: the town's loudspeaker pole. */
export function AppMark({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${appMark.size} ${appMark.size}`}
      >
        <Rect
          width={appMark.size}
          height={appMark.size}
          rx={appMark.cornerRadius}
          fill={colors.primary}
        />
        <Path d={appMark.fillPath} fill={colors.onPrimary} />
        <Path
          d={appMark.strokePath}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={appMark.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
