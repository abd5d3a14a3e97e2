import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../services';
import { spacing, useIsLargeText, useTheme } from '../../theme';
import { Badge, Spinner } from '../common';
import { usePageCommand, useWebViewPage } from '../maps/useWebViewPage';
import { useViewerGesture } from './useViewerGesture';
import type { ViewerCommand, ViewerEvent, ViewerState } from './viewerMessages';
import { ViewerToolbar } from './ViewerToolbar';

interface DocumentViewerProps {
  /** A saved file. Another file needs another `key`. */
  file: { fileName: string; fileType: 'pdf' | 'image' };
  /** The accessible name. */
  label: string;
  onFailure: () => void;
}

/** A web view too old for the page's script reports nothing at all. */
const RENDER_TIMEOUT_MS = 60_000;

/** A zoomable view of a PDF or an image. The app recognises the gestures; the page draws. */
export function DocumentViewer({
  file: { fileName, fileType },
  label,
  onFailure,
}: DocumentViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const {
    files,
    webView: { WebView },
  } = useServices();
  const [state, setState] = useState<ViewerState | null>(null);
  const [hasRendered, setHasRendered] = useState(false);
  const reportFailure = useEffectEvent(onFailure);

  const page = useWebViewPage<ViewerCommand, ViewerEvent>(event => {
    switch (event.type) {
      case 'stateChanged':
        return setState(event.state);
      case 'rendered':
        return setHasRendered(true);
      case 'failed':
        return onFailure();
    }
  });
  const { postCommand } = page;
  const sendCommand = (command: ViewerCommand) => postCommand?.(command);
  const gesture = useViewerGesture(sendCommand);
  usePageCommand(page, { type: 'setBackground', color: colors.neutralTint });

  useEffect(() => {
    if (!postCommand) {
      return;
    }
    // After a restart of the page, the rest of the earlier transfer must not reach it.
    let isCurrent = true;
    postCommand({ type: 'clearChunks' });
    files
      .readFileInChunks(
        fileName,
        base64 => isCurrent && postCommand({ type: 'appendChunk', base64 }),
      )
      .then(() => isCurrent && postCommand({ type: 'open', fileType }))
      .catch(() => isCurrent && reportFailure());
    return () => {
      isCurrent = false;
    };
  }, [files, fileName, fileType, postCommand]);

  useEffect(() => {
    if (hasRendered) {
      return;
    }
    const timer = setTimeout(() => reportFailure(), RENDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasRendered]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.neutralTint }]}>
      <View style={styles.page}>
        <WebView page="viewer" label={label} {...page.webViewProps} />
      </View>
      {hasRendered ? (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      ) : (
        <Spinner
          size="large"

          style={StyleSheet.absoluteFill}
        />
      )}
      {hasRendered && !state?.canZoomOut && !isLargeText && (
        <View style={styles.hint}>
          <Badge
            icon="pinch"
            tone="info"
            label={t('hazardMaps.viewer.zoomHint')}
          />
        </View>
      )}
      {hasRendered && state && (
        <ViewerToolbar state={state} onCommand={sendCommand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
  },
  page: { flex: 1, pointerEvents: 'none' },
});
