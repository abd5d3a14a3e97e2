import { EmergencyGuideScreen } from '../../screens/emergencyGuide/EmergencyGuideScreen';
import { GuideTopicScreen } from '../../screens/emergencyGuide/GuideTopicScreen';
import { PhraseCardScreen } from '../../screens/emergencyGuide/PhraseCardScreen';
import { PhraseCardsScreen } from '../../screens/emergencyGuide/PhraseCardsScreen';
import type { ScreenMap } from '../routes';

export const guideScreens: ScreenMap = {
  EmergencyGuide: EmergencyGuideScreen,
  GuideTopic: GuideTopicScreen,
  PhraseCards: PhraseCardsScreen,
  PhraseCard: PhraseCardScreen,
};
