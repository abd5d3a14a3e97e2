import type { ScreenState } from '../support';

const TOPICS = ['earthquake', 'flood', 'landslide', 'messageBoard'] as const;

export const screenStates: ScreenState[] = [
  {
    name: 'overview',
    route: { name: 'EmergencyGuide' },
    getReadyElement: ({ page, t }) => page.getByText(t('guide.calls.fire')),
  },
  ...TOPICS.map<ScreenState>(topic => ({
    name: `topic-${topic}`,
    route: { name: 'GuideTopic', params: { topic } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t(`guide.topics.${topic}.lead`)),
  })),
  {
    name: 'phrase-cards',
    route: { name: 'PhraseCards' },
    getReadyElement: ({ page }) => page.getByText('医師の診察が必要です。'),
  },
  {
    name: 'phrase-card',
    route: { name: 'PhraseCard', params: { phraseId: 'shelter' } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('guide.cards.instruction')),
  },
];
