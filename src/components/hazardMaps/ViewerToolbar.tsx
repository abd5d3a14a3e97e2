import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_BAR_FONT_SCALE,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { IconButton, Text } from '../common';
import { ZoomButtons } from '../maps/ZoomButtons';
import type { ViewerCommand, ViewerState } from './viewerMessages';

interface ViewerToolbarProps {
  state: ViewerState;
  onCommand: (command: ViewerCommand) => void;
}

const ZOOM_STEP_FACTOR = 2;
const PAN_STEP = 160;

/** Looking in a direction moves the page the opposite way. */
const PAN_BUTTONS = [
  { direction: 'left', icon: 'arrow-back', offset: { x: PAN_STEP, y: 0 } },
  { direction: 'up', icon: 'arrow-upward', offset: { x: 0, y: PAN_STEP } },
  { direction: 'down', icon: 'arrow-downward', offset: { x: 0, y: -PAN_STEP } },
  { direction: 'right', icon: 'arrow-forward', offset: { x: -PAN_STEP, y: 0 } },
] as const;

/** A button for each gesture: pages while the whole page shows, panning once it is zoomed. */
export function ViewerToolbar({ state, onCommand }: ViewerToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { pageIndex, pageCount, canZoomIn, canZoomOut: isZoomed } = state;
  const groupStyle = [styles.group, { backgroundColor: colors.surface }];

  return (
    <View style={[styles.toolbar, { bottom: bottom + spacing.lg }]}>
      {isZoomed && (
        <View style={groupStyle}>
          {PAN_BUTTONS.map(({ direction, icon, offset }) => (
            <IconButton
              key={direction}
              icon={icon}
              color="text"
              label={t(`hazardMaps.viewer.move.${direction}`)}
              onPress={() => onCommand({ type: 'pan', offset })}
            />
          ))}
        </View>
      )}
      {!isZoomed && pageCount > 1 && (
        <View style={groupStyle}>
          <IconButton
            icon="chevron-left"
            color="text"
            label={t('hazardMaps.viewer.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() =>
              onCommand({ type: 'showPage', pageIndex: pageIndex - 1 })
            }
          />
          <Text
            variant="label"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            language="en"
          >{`${pageIndex + 1} / ${pageCount}`}</Text>
          <IconButton
            icon="chevron-right"
            color="text"
            label={t('hazardMaps.viewer.nextPage')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() =>
              onCommand({ type: 'showPage', pageIndex: pageIndex + 1 })
            }
          />
        </View>
      )}
      <View style={styles.zoom}>
        <ZoomButtons
          isHorizontal
          canZoomIn={canZoomIn}
          canZoomOut={isZoomed}
          onZoomIn={() => onCommand({ type: 'zoom', factor: ZOOM_STEP_FACTOR })}
          onZoomOut={() =>
            onCommand({ type: 'zoom', factor: 1 / ZOOM_STEP_FACTOR })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    ...shadows.raised,
  },
  zoom: { marginLeft: 'auto' },
});
