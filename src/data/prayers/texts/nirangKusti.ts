import type { Passage } from '../../../types/prayer';
import { KHSHNAOTHRA_TAROIDITE } from '../shared/khshnaothraTaroidite';
import { PATET_FORMULA } from '../shared/patetFormula';

export const NIRANG_KUSTI: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ahura Mazda Khodāe,',
      'Ahereman awādashān',
      'dur awāz dāshtār,',
      'zad shekasteh bād.',
      'Ahereman, devān, darujān,',
      'jāduān, darvandān,',
      'kikān, karafān, sāstārān,',
      'gunehgārān, āshmogān,',
      'darvandān, dushmanān, pariān,',
      'zad shekasteh bād.',
      'Dush pādshāhān awādashān bād.',
      'Dushmanān satoh bād.',
      'Dushmanān awādashān bād.',
    ],
  },
  { kind: 'verse', lines: ['Ahura Mazda Khodāe.'] },
  ...PATET_FORMULA,
  ...KHSHNAOTHRA_TAROIDITE,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'instruction', id: 'tieFrontKnots' },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'instruction', id: 'tieBackKnots' },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
