import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '../../theme';

/** Every hazard (`flood`, `landslide`, `earthquake`) is also an icon name. */
export type IconName = MaterialIconsIconName | 'earthquake';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value outside the theme, such as an alert colour. */
  colorValue?: string;
}

// Material has no earthquake icon: this is a house split by a crack.
const CRACKED_HOUSE_PATH =
  'M11.6 2.6 1.5 11.5H4V21h6.3l1.2-3.6-3-3.6 3-3.5-1.7-3.2zM13.6 3.4l-1.5 3.7 1.9 3.6-2.8 3.1 2.7 3.2-1.3 4H20v-9.5h2.5z';

/** A decorative icon, hidden from screen readers. */
export function Icon({
  name,
  size = 24,
  color = 'textSecondary',
  colorValue,
}: IconProps) {
  const { colors } = useTheme();
  const fill = colorValue ?? colors[color];

  return (
    <View aria-hidden>
      {name === 'earthquake' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={CRACKED_HOUSE_PATH} fill={fill} />
        </Svg>
      ) : (
        <MaterialIcons name={name} size={size} color={fill} />
      )}
    </View>
  );
}
