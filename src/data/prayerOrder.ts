// The daily prayers (Farajiyat). Sources: R. P. Karanjia, "Should there be any particular order in our daily
// prayers?", and zoroastrians.net, "Rules of Daily Prayers".
import type { GahId } from '../types/times';

const OPENING_IDS = ['kusti', 'sarosh-baj'];
const DAYTIME_IDS = [
  'niyayesh-khorshed',
  'niyayesh-meher',
  'vispa-humata',
  'nam-setayashne',
  'namaskar-directions',
];

/** The prayers that precede the user's extra ones and the Tandorosti. */
export const DAILY_PRAYER_IDS: Record<GahId, string[]> = {
  havan: [...OPENING_IDS, 'gah-prayer-havan', ...DAYTIME_IDS],
  secondHavan: [...OPENING_IDS, 'gah-prayer-havan', ...DAYTIME_IDS],
  rapithwin: [...OPENING_IDS, 'gah-prayer-rapithwin', ...DAYTIME_IDS],
  uzirin: [...OPENING_IDS, 'gah-prayer-uzirin', ...DAYTIME_IDS],
  aiwisruthrem: [
    ...OPENING_IDS,
    'gah-prayer-aiwisruthrem',
    'yasht-sarosh-vadi',
    'nirang-sarosh-yasht-vadi',
    'nam-setayashne',
  ],
  ushahin: [
    ...OPENING_IDS,
    'gah-prayer-ushahin',
    'yasht-sarosh-hadokht',
    'nirang-sarosh-yasht-hadokht',
    'nam-setayashne',
  ],
};

/** The ids of DAILY_PRAYER_IDS that only some people keep. They are left out by default. */
export const OPTIONAL_PRAYER_IDS: Partial<Record<GahId, string[]>> = {
  rapithwin: ['vispa-humata'],
  uzirin: ['vispa-humata'],
};

/** What a user can add apart from the Niyayeshes, the Yashts and their own texts, in the order of recitation. */
export const OTHER_EXTRA_PRAYER_IDS = [
  'airyema-ishyo',
  'hoshbam',
  'vispa-humata',
  '101-names',
  'cherag-no-namaskar',
  'din-no-kalmo',
  'namaskar-muktad',
  'framraot-ha',
  'gatha-ahunavad',
  'gatha-ushtavad',
  'gatha-spentomad',
  'gatha-vohukshathra',
  'gatha-vahishtoisht',
  'patet-pashemani',
  'nirang-waking',
  'nirang-sleep',
  'loban',
];
