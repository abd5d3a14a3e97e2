import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, InlineError, ProgressBar, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { HazardMapDownload } from './useHazardMapDownload';

interface DownloadStatusProps {
  download: HazardMapDownload;
  byteCount: number;
  /** An earlier version is on the screen meanwhile. */
  isUpdate: boolean;
}

export function DownloadStatus({
  download,
  byteCount,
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
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        <Text variant="secondary" color="textSecondary">
          {`${formatFileSize(download.progress * byteCount)} / ${formatFileSize(byteCount)}`}
        </Text>
      </View>
      <ProgressBar progress={download.progress} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: 2 },
});
