import type { Passage } from '../../../types/prayer';
import { BAJ_CLOSING } from '../shared/bajClosing';
import { BAJ_OPENING } from '../shared/bajOpening';
import { BAJ_SAROSH_UNDERTONE } from '../shared/bajSaroshUndertone';

export const NIRANG_NAILS: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 5 },
  ...BAJ_OPENING,
  { kind: 'verse', lines: ['Ashā vohu mananghā', 'yā sruye pare magaono.'] },
  {
    kind: 'verse',
    lines: [
      'Paiti te meregha Asho-zushta,',
      'imāo srvāo vaedhayemi,',
      'imāo srvāo āvaedhayemi.',
      'Imāose te srvāo',
      'meregha Asho-zushta,',
      'hyāre arshtayascha karetayascha,',
      'thanvarecha',
      'ishavascha erezifyo-parena,',
      'asnacha fradakhshanya,',
      'paiti daevo Māzanyãn.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...BAJ_SAROSH_UNDERTONE,
  ...BAJ_CLOSING,
];
