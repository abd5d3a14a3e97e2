import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen } from '../../components/common';
import { useLanguage } from '../../i18n';
import type { Language } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { type PhraseId, phraseIds, phrases } from './phrases';

export function PhraseCardsScreen({ navigation }: ScreenProps<'PhraseCards'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const subtitleLanguage = language === 'ja' ? 'en' : 'ja';

  // The Japanese phrases hold the line breaks of the large card.
  const getSingleLine = (phraseId: PhraseId, lng: Language) =>
    t(`guide.phrases.${phraseId}`, { lng }).replace(/\n/g, '');

  return (
    <Screen title={t('guide.cards.title')}>
      <ListGroup>
        {phraseIds.map(phraseId => (
          <ListRow
            key={phraseId}
            isTitleStrong
            icon={phrases[phraseId].icon}
            iconTone="info"
            title={getSingleLine(phraseId, language)}
            subtitle={getSingleLine(phraseId, subtitleLanguage)}
            subtitleLanguage={subtitleLanguage}
            onPress={() => navigation.navigate('PhraseCard', { phraseId })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
