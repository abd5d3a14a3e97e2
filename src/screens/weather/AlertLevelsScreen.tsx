import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, Text } from '../../components/common';
import { LevelHeading } from '../../components/weather/LevelHeading';
import { useLanguage } from '../../i18n';
import type { AlertLevel } from '../../theme';
import { getOrderLevelName } from '../../town/orderWording';

const LEVELS: AlertLevel[] = [5, 4, 3, 2, 1];

export function AlertLevelsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('weather.levels.title')}>
      <Text color="textSecondary">{t('weather.levels.introduction')}</Text>
      {LEVELS.map(level => (
        <AlertLevelCard key={level} level={level} />
      ))}
      <Notice
        title={t('weather.levels.agencyNoteTitle')}
        message={t('weather.levels.agencyNote')}
      />
    </Screen>
  );
}

function AlertLevelCard({ level }: { level: AlertLevel }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isAgencyLevel = level === 1 || level === 2;

  return (
    <Card>
      <LevelHeading
        level={level}
        title={
          isAgencyLevel
            ? t(`weather.levels.names.${level}`)
            : getOrderLevelName(level, language)
        }
        subtitle={
          isAgencyLevel
            ? t('weather.issuedByAgency')
            : t('weather.levels.issuedByTown')
        }
      />
      <Text>{t(`weather.levels.actions.${level}`)}</Text>
    </Card>
  );
}
