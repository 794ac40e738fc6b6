import type { Passage } from '../../../types/prayer';
import { BAJ_CLOSING } from '../shared/bajClosing';
import { BAJ_OPENING } from '../shared/bajOpening';

export const NIRANG_BATH: Passage[] = [
  { kind: 'instruction', id: 'undress' },
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  ...BAJ_OPENING,
  { kind: 'instruction', id: 'batheInSilence' },
  ...BAJ_CLOSING,
  { kind: 'instruction', id: 'tieKustiAfterBath' },
];
