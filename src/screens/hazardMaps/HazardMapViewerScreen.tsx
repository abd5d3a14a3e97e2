import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  InlineError,
  Screen,
  showToast,
  SkeletonCards,
} from '../../components/common';
import { DocumentViewer } from '../../components/hazardMaps/DocumentViewer';
import type { ScreenProps } from '../../navigation/routes';
import { useHazardMapEntries } from '../../queries/hazardMaps';
import type { SavedHazardMap } from '../../queries/savedHazardMaps';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { DownloadStatus } from './DownloadStatus';
import { UnreadableMapState } from './UnreadableMapState';
import { useHazardMapDownload } from './useHazardMapDownload';

export function HazardMapViewerScreen({
  navigation,
  route,
}: ScreenProps<'HazardMapViewer'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const query = useHazardMapEntries();
  const { state, published, saved } =
    query.entries?.find(entry => entry.kind === kind) ?? {};
  const missingMap = state === 'saved' ? undefined : published;
  const download = useHazardMapDownload(missingMap);
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(
    null,
  );
  const isViewerShown =
    saved !== undefined && saved.fileName !== unreadableFileName;

  // On iOS, the swipe that goes back would interrupt panning to the right.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  function openInAnotherApp({ fileName, mimeType }: SavedHazardMap) {
    files
      .openInAnotherApp(fileName, mimeType)
      .catch(() => showToast(t('hazardMaps.viewer.noApp'), 'error'));
  }

  const title = t(`hazardMaps.name.${kind}`);
  const downloadStatus = missingMap && (
    <DownloadStatus
      download={download}
      hazardMap={missingMap}
      isUpdate={saved !== undefined}
    />
  );

  if (isViewerShown) {
    return (
      <Screen
        title={title}
        isScrollable={false}
        actions={
          <IconButton
            icon="open-in-new"
            color="text"
            label={t('hazardMaps.viewer.openInAnotherApp')}
            onPress={() => openInAnotherApp(saved)}
          />
        }
      >
        {downloadStatus && (
          <ScrollView
            style={styles.banner}
            contentContainerStyle={styles.bannerContent}
          >
            {downloadStatus}
          </ScrollView>
        )}
        <DocumentViewer
          key={saved.fileName}
          file={saved}
          label={title}
          onFailure={() => setUnreadableFileName(saved.fileName)}
        />
      </Screen>
    );
  }

  const isListMissing =
    state === undefined || (state === 'notSaved' && !published);
  return (
    <Screen title={title}>
      {downloadStatus}
      {isListMissing &&
        (query.error ? (
          <InlineError
            message={t('hazardMaps.viewer.notSavedMessage')}
            isRetrying={query.isRefreshing}
            onRetry={query.refresh}
          />
        ) : (
          <SkeletonCards count={1} />
        ))}
      {state === 'unpublished' && (
        <EmptyState
          icon="layers-clear"
          title={t('hazardMaps.viewer.unpublished')}
        />
      )}
      {saved && (
        <UnreadableMapState
          onOpenInAnotherApp={() => openInAnotherApp(saved)}
          onRetry={() => setUnreadableFileName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, maxHeight: '40%' },
  bannerContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
