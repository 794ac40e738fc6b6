import type { Passage } from '../../../types/prayer';
import { BAJ_CLOSING } from '../shared/bajClosing';
import { BAJ_OPENING } from '../shared/bajOpening';
import { BAJ_SAROSH_UNDERTONE } from '../shared/bajSaroshUndertone';

export const NIRANG_HAIR: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 5 },
  ...BAJ_OPENING,
  { kind: 'verse', lines: ['At akhyāi ashā', 'Mazdāo urvarāo vakhshat.'] },
  ...BAJ_SAROSH_UNDERTONE,
  ...BAJ_CLOSING,
];
