import type { Passage } from '../../../types/prayer';

const NIRANG_GOMEZ_REFRAIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Shekasteh shekasteh Shetān,',
      'Ahereman gajasteh',
      'kār o kerdār na-rasad,',
      'gajasteh kār o kerdār.',
      'Pa khoreh si-o-se Ameshāspand',
      'va Dādār Hormazd',
      'pirozgar pāk.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NIRANG_GOMEZ: Passage[] = [{ kind: 'repetition', count: 3, passages: NIRANG_GOMEZ_REFRAIN }];
