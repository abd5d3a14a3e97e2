import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocalDraftStore } from '../../../broadcastEditing/localDraftStore';
import { ListGroup, ListRow, Section } from '../../../components/common';

/** The editor's text that exists only on this device. */
export function UnsentDraftsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useLocalDraftStore(state => state.drafts);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('staff.unsent.title')}>
      <ListGroup>
        {drafts.map(({ id, values }) => (
          <ListRow
            key={id}
            icon="edit-note"
            title={values.titleJa.trim() || t('staff.unsent.untitled')}
            titleLanguage={values.titleJa.trim() ? 'ja' : undefined}
            onPress={() =>
              navigation.navigate('StaffBroadcastEditor', { localDraftId: id })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
