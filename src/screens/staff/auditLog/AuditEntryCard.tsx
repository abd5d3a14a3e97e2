import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Card,
  type IconName,
  IconTile,
  Text,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, type Tone, useIsLargeText } from '../../../theme';

/** By an action's subject, which is the part before the dot. */
const tilesBySubject: Partial<Record<string, { icon: IconName; tone: Tone }>> =
  {
    broadcast: { icon: 'campaign', tone: 'info' },
    hazard_map: { icon: 'map', tone: 'info' },
    order: { icon: 'warning', tone: 'emergency' },
    password: { icon: 'lock-outline', tone: 'caution' },
    session: { icon: 'login', tone: 'neutral' },
    shelter: { icon: 'night-shelter', tone: 'success' },
    user: { icon: 'group', tone: 'caution' },
  };

export function AuditEntryCard({ entry }: { entry: Schemas['AuditEntry'] }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const [subject = ''] = entry.action.split('.');
  // A newer server may record an action that this version cannot translate.
  const actionName = t(
    `staffAccounts.actions.${entry.action}` satisfies ParseKeys,
    {
      defaultValue: t('staffAccounts.log.unknownAction', {
        action: entry.action,
      }),
    },
  );

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && (
        <IconTile icon="history" size={40} {...tilesBySubject[subject]} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{actionName}</Text>
        {entry.summary ? <Text language="ja">{entry.summary}</Text> : null}
        <Text variant="secondary" color="textSecondary">
          {`${formatTime(entry.occurredAt)} · ${entry.actorEmail || t('staffAccounts.log.commandLine')}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
