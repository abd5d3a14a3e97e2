import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HazardMap } from '../../api/hazardMaps';
import { Card, InlineError, ProgressBar, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { HazardMapIllustration } from './HazardMapIllustration';
import type { HazardMapDownload } from './useHazardMapDownload';

interface DownloadStatusProps {
  download: HazardMapDownload;
  hazardMap: HazardMap;
  /** An earlier version is on the screen meanwhile. */
  isUpdate: boolean;
}

export function DownloadStatus({
  download,
  hazardMap: { kind, sizeBytes },
  isUpdate,
}: DownloadStatusProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  if (download.hasFailed) {
    return (
      <InlineError
        title={t('hazardMaps.viewer.downloadFailed')}
        message={
          isUpdate
            ? t('hazardMaps.viewer.updateFailed')
            : t('hazardMaps.viewer.notSavedMessage')
        }
        onRetry={download.retry}
      />
    );
  }
  const label = isUpdate
    ? t('hazardMaps.viewer.downloadingUpdate')
    : t('hazardMaps.viewer.downloading');
  return (
    <Card isPadded={false}>
      {!isUpdate && <HazardMapIllustration kind={kind} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text weight="medium">{label}</Text>
          <Text variant="secondary" color="textSecondary">
            {`${formatFileSize(download.progress * sizeBytes)} / ${formatFileSize(sizeBytes)}`}
          </Text>
        </View>
        <ProgressBar progress={download.progress} label={label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: 2 },
});
