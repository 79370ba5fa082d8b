import { FIND_CATEGORIES } from '@furrow/core';

import type { Tone } from '@furrow/theme';
import type { IconName } from '../ui/Icon';
import type { GUIDANCE_SOURCES } from './guidanceSources';
import type { Metal } from './MetalList';

export const TOPIC_IDS = ['metals', 'storage', 'hoards'] as const;
export const ARTICLE_IDS = [...FIND_CATEGORIES, ...TOPIC_IDS, 'safety'] as const;
export type ArticleId = (typeof ARTICLE_IDS)[number];

/** An article's text is under `guidance.articles` in the translations. */
interface Article {
  icon: IconName;
  tone: Tone;
  metals: Metal[];
  relatedIds: ArticleId[];
  sourceIds: (keyof typeof GUIDANCE_SOURCES)[];
}

export const ARTICLES: Record<ArticleId, Article> = {
  coin: {
    icon: 'coin',
    tone: 'coin',
    metals: ['gold', 'silver', 'copper'],
    relatedIds: ['hoards', 'storage'],
    sourceIds: ['fieldCare', 'materials', 'coins', 'polishing', 'oils'],
  },
  relic: {
    icon: 'relic',
    tone: 'relic',
    metals: ['copper', 'iron', 'lead'],
    relatedIds: ['storage', 'safety'],
    sourceIds: ['fieldCare', 'materials', 'cleaning', 'iron', 'coatings'],
  },
  jewelry: {
    icon: 'jewelry',
    tone: 'jewelry',
    metals: ['gold', 'silver', 'copper'],
    relatedIds: ['storage', 'hoards'],
    sourceIds: ['storage', 'materials', 'polishing', 'coatings'],
  },
  button: {
    icon: 'button',
    tone: 'button',
    metals: ['copper', 'silver', 'iron'],
    relatedIds: ['storage', 'metals'],
    sourceIds: ['materials', 'cleaning', 'buttons', 'oils'],
  },
  token: {
    icon: 'token',
    tone: 'token',
    metals: ['copper', 'lead'],
    relatedIds: ['storage', 'safety'],
    sourceIds: ['storage', 'cleaning', 'leadCorrosion', 'leadSafety'],
  },
  trash: {
    icon: 'trash',
    tone: 'trash',
    metals: ['iron', 'lead'],
    relatedIds: ['safety', 'other'],
    sourceIds: ['fieldCare', 'leadSafety', 'ordnance'],
  },
  other: {
    icon: 'other',
    tone: 'other',
    metals: ['silver', 'copper', 'iron', 'lead'],
    relatedIds: ['safety', 'storage'],
    sourceIds: ['fieldCare', 'materials', 'coatings'],
  },
  metals: {
    icon: 'magnet-outline',
    tone: 'accent',
    metals: ['gold', 'silver', 'copper', 'iron', 'lead'],
    relatedIds: ['storage', 'safety'],
    sourceIds: ['materials', 'coins', 'iron', 'bronzeDisease', 'leadCorrosion'],
  },
  storage: {
    icon: 'cube-outline',
    tone: 'info',
    metals: [],
    relatedIds: ['metals'],
    sourceIds: ['fieldCare', 'storage', 'coins', 'leadCorrosion'],
  },
  hoards: {
    icon: 'layers-outline',
    tone: 'success',
    metals: [],
    relatedIds: ['coin', 'safety'],
    sourceIds: ['hoards'],
  },
  safety: {
    icon: 'warning-outline',
    tone: 'error',
    metals: [],
    relatedIds: ['trash'],
    sourceIds: ['ordnance', 'remains', 'leadSafety'],
  },
};
