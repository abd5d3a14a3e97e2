import type { IconName } from '../../components/common';
import type { RouteParams } from '../../navigation/routes';
import type { Tone } from '../../theme';

export type GuideTopic = RouteParams['GuideTopic']['topic'];

export const topicStyles: Record<GuideTopic, { icon: IconName; tone: Tone }> = {
  earthquake: { icon: 'earthquake', tone: 'emergency' },
  flood: { icon: 'flood', tone: 'info' },
  landslide: { icon: 'landslide', tone: 'caution' },
  messageBoard: { icon: 'voicemail', tone: 'success' },
};
