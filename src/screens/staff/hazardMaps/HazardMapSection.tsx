import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HazardMap, HazardMapKind } from '../../../api/hazardMaps';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePickDocument } from '../../../hooks/usePickDocument';
import { spacing } from '../../../theme';
import { DeleteVersionDialog } from './DeleteVersionDialog';
import { UploadDialog } from './UploadDialog';

const MAX_FILE_BYTES = 30 * 1024 * 1024;

interface HazardMapSectionProps {
  kind: HazardMapKind;
  /** Newest first. */
  versions: HazardMap[];
}

export function HazardMapSection({ kind, versions }: HazardMapSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp, formatFileSize } = useFormatters();
  const { document, isTooLarge, pickDocument, clearDocument } = usePickDocument(
    'hazardMap',
    MAX_FILE_BYTES,
  );
  const [versionToDelete, setVersionToDelete] = useState<HazardMap>();
  const name = t(`hazardMaps.name.${kind}`);

  return (
    <Section title={name}>
      <ListGroup>
        {versions.length === 0 && (
          <ListRow
            icon="error-outline"
            title={t('staffShelters.maps.none')}
            titleColor="caution"
          />
        )}
        {versions.map((version, index) => {
          const isCurrent = index === 0;
          const number = version.version;
          return (
            <ListRow
              key={version.id}
              icon={isCurrent ? 'check-circle' : 'history'}
              isTitleStrong={isCurrent}
              titleColor={isCurrent ? 'success' : undefined}
              title={
                isCurrent
                  ? t('staffShelters.maps.currentVersion', { number })
                  : t('staffShelters.maps.version', { number })
              }
              subtitle={[
                formatTimestamp(version.updatedAt),
                getFormatName(version),
                formatFileSize(version.sizeBytes),
              ].join(' · ')}
              onPress={
                isCurrent
                  ? () => navigation.navigate('HazardMapViewer', { kind })
                  : undefined
              }
              action={
                <IconButton
                  icon="delete-outline"
                  label={t('staffShelters.maps.delete', { name, number })}
                  onPress={() => setVersionToDelete(version)}
                />
              }
            />
          );
        })}
        <View style={styles.upload}>
          <Button
            variant={versions.length === 0 ? 'primary' : 'secondary'}
            icon="upload-file"
            label={t('staffShelters.maps.upload')}
            aria-label={`${t('staffShelters.maps.upload')}: ${name}`}
            onPress={pickDocument}
          />
        </View>
      </ListGroup>
      {document && (
        <UploadDialog
          kind={kind}
          document={document}
          isTooLarge={isTooLarge}
          onClose={clearDocument}
        />
      )}
      {versionToDelete && (
        <DeleteVersionDialog
          version={versionToDelete}
          versions={versions}
          onClose={() => setVersionToDelete(undefined)}
        />
      )}
    </Section>
  );
}

function getFormatName({ fileUrl }: HazardMap): string {
  return fileUrl.slice(fileUrl.lastIndexOf('.') + 1).toUpperCase();
}

const styles = StyleSheet.create({
  upload: { padding: spacing.md },
});
