import {
  type PropsWithChildren,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useServices } from '../../services';
import { spacing, useTheme } from '../../theme';
import { Button, Text } from '../common';
import type {
  MapCamera,
  MapCommand,
  MapCoordinate,
  MapEvent,
  MapInsets,
  MapMarker,
  MapPosition,
} from './mapMessages';
import { usePageCommand, useWebViewPage } from './useWebViewPage';
import { ZoomButtons } from './ZoomButtons';

export const STREET_ZOOM = 16;

const WHOLE_TOWN: MapCamera = { coordinates: [], maxZoom: STREET_ZOOM };
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export interface TownMapHandle {
  moveCamera: (camera: MapCamera) => void;
}

interface TownMapProps extends PropsWithChildren {
  ref?: Ref<TownMapHandle>;
  /** The accessible name. */
  label: string;
  /** The map moves when this value changes. Defaults to the whole town. */
  camera?: MapCamera;
  markers?: MapMarker[];
  selectedMarkerId?: string | null;
  position?: MapPosition | null;
  /** A draggable pin; `onPinChange` also receives a press on the map. */
  pin?: MapCoordinate | null;
  insets?: MapInsets;
  /** When false, the map is a still picture that does not capture scrolling. */
  isInteractive?: boolean;
  /** Receives null for a press beside the markers. */
  onSelect?: (markerId: string | null) => void;
  onPinChange?: (coordinate: MapCoordinate) => void;
  style?: StyleProp<ViewStyle>;
}

/** The bundled street map. Its children are further floating buttons; `style` gives it a size. */
export function TownMap({ style, ...props }: TownMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View
      style={[styles.container, { backgroundColor: colors.neutralTint }, style]}
    >
      {hasFailed ? (
        <View style={[styles.failure, { paddingTop: props.insets?.top }]}>
          <Text color="textSecondary" align="center">
            {t('shelters.map.failed')}
          </Text>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </View>
      ) : (
        <MapContent {...props} onFailure={() => setHasFailed(true)} />
      )}
    </View>
  );
}

function MapContent({
  ref,
  label,
  camera = WHOLE_TOWN,
  markers = [],
  selectedMarkerId = null,
  position = null,
  pin = null,
  insets = NO_INSETS,
  isInteractive = true,
  onSelect,
  onPinChange,
  onFailure,
  children,
}: TownMapProps & { onFailure: () => void }) {
  const { WebView } = useServices().webView;
  const { isDark } = useTheme();
  const isMotionReduced = useIsReducedMotion();

  const page = useWebViewPage<MapCommand, MapEvent>(event => {
    switch (event.type) {
      case 'markerPressed':
        return onSelect?.(event.markerId);
      case 'mapPressed':
        onSelect?.(null);
        return onPinChange?.(event.coordinate);
      case 'pinDragged':
        return onPinChange?.(event.coordinate);
      case 'failed':
        return onFailure();
    }
  });
  const colorScheme = isDark ? 'dark' : 'light';
  usePageCommand(page, {
    type: 'setOptions',
    options: { colorScheme, insets, isInteractive, isMotionReduced },
  });
  usePageCommand(page, { type: 'setCamera', camera });
  usePageCommand(page, { type: 'setMarkers', markers });
  usePageCommand(page, { type: 'setSelection', markerId: selectedMarkerId });
  usePageCommand(page, { type: 'setPosition', position });
  usePageCommand(page, { type: 'setPin', coordinate: pin });
  useImperativeHandle(ref, () => ({
    moveCamera: nextCamera =>
      page.postCommand?.({ type: 'setCamera', camera: nextCamera }),
  }));

  return (
    <>
      <View style={[styles.page, !isInteractive && styles.still]}>
        <WebView page="map" label={label} {...page.webViewProps} />
      </View>
      {isInteractive && (
        <View style={[styles.controls, { bottom: insets.bottom + spacing.md }]}>
          <ZoomButtons
            onZoomIn={() =>
              page.postCommand?.({ type: 'zoomBy', levelCount: 1 })
            }
            onZoomOut={() =>
              page.postCommand?.({ type: 'zoomBy', levelCount: -1 })
            }
          />
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  page: { flex: 1 },
  still: { pointerEvents: 'none' },
  controls: { position: 'absolute', right: spacing.md, gap: spacing.sm },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
