import type { IconName } from '../../components/common';

export const phrases = {
  shelter: { icon: 'night-shelter', romaji: 'Hinanjo wa doko desu ka?' },
  doctor: {
    icon: 'medical-services',
    romaji: 'Ishi no shinsatsu ga hitsuyō desu.',
  },
  ambulance: { icon: 'emergency', romaji: 'Kyūkyūsha o yonde kudasai.' },
  trapped: { icon: 'sos', romaji: 'Naka ni hito ga tojikomerarete imasu.' },
  language: { icon: 'translate', romaji: 'Nihongo ga wakarimasen.' },
  water: {
    icon: 'water-drop',
    romaji: 'Mizu to tabemono wa doko de moraemasu ka?',
  },
  medicine: {
    icon: 'medication',
    romaji: 'Mainichi nomu kusuri ga hitsuyō desu.',
  },
  allergy: { icon: 'no-food', romaji: 'Shokumotsu arerugī ga arimasu.' },
  family: { icon: 'family-restroom', romaji: 'Kazoku o sagashite imasu.' },
} satisfies Record<string, { icon: IconName; romaji: string }>;

export type PhraseId = keyof typeof phrases;

export const phraseIds = Object.keys(phrases) as PhraseId[];
