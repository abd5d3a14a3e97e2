import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  onChange?: (isOn: boolean) => void;
  /** Shows a padlock and ignores presses; `subtitle` should give the reason. */
  isLocked?: boolean;
}

/** The whole row is the switch: one touch target and one accessible element. */
export function SwitchRow({
  isOn,
  onChange,
  isLocked = false,
  ...contentProps
}: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      disabled={isLocked}
      onPress={() => onChange?.(!isOn)}
    >
      <RowContent
        {...contentProps}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: isOn ? colors.primary : colors.outline },
            ]}
          >
            <View
              style={[
                styles.thumb,
                {
                  backgroundColor: isOn ? colors.onPrimary : colors.switchThumb,
                },
              ]}
            >
              {isLocked && <Icon name="lock" size={16} color="primary" />}
            </View>
          </View>
        }
      />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
