import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

const DIRECTIONS_ORDER_MORNING: Passage[] = [{ kind: 'instruction', id: 'startFacingEast' }];

const DIRECTIONS_ORDER_AFTERNOON: Passage[] = [{ kind: 'instruction', id: 'startFacingWest' }];

const NAMASKAR_DIRECTIONS_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Nemo āonghãm asanghãmcha,',
      'shoithranãmcha gaoyaoitinãmcha,',
      'maethananãmcha avo-khvarenanãmcha,',
      'apãmcha zemãmcha urvaranãmcha,',
      'anghāoscha zemo avanghecha ashno,',
      'vātahecha ashaono,',
      'strãm māongho huro,',
      'anaghranãm raochanghãm khvadhātanãm,',
      'vispanãmcha',
      'Spentahe Mainyeush dāmanãm,',
      'ashaonãm ashaoninãmcha',
      'ashahe rathwãm.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'instruction', id: 'turnToNextDirection' },
];

export const NAMASKAR_DIRECTIONS: Passage[] = [
  {
    kind: 'gahVariants',
    variants: [
      { gahIds: ['havan'], passages: DIRECTIONS_ORDER_MORNING },
      { gahIds: ['secondHavan', 'rapithwin', 'uzirin'], passages: DIRECTIONS_ORDER_AFTERNOON },
    ],
  },
  { kind: 'repetition', count: 4, passages: NAMASKAR_DIRECTIONS_REFRAIN },
  { kind: 'instruction', id: 'faceFirstDirection' },
  ...CLOSING_PRAYERS,
];
