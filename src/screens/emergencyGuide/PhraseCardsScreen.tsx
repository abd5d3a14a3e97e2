import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen } from '../../components/common';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { phraseIds, phrases } from './phrases';

export function PhraseCardsScreen({ navigation }: ScreenProps<'PhraseCards'>) {
  const { t } = useTranslation();
  const subtitleLanguage = useLanguage() === 'ja' ? 'en' : 'ja';

  return (
    <Screen title={t('guide.cards.title')}>
      <ListGroup>
        {phraseIds.map(phraseId => (
          <ListRow
            key={phraseId}
            isTitleStrong
            icon={phrases[phraseId].icon}
            title={t(`guide.phrases.${phraseId}`)}
            subtitle={t(`guide.phrases.${phraseId}`, { lng: subtitleLanguage })}
            onPress={() => navigation.navigate('PhraseCard', { phraseId })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
