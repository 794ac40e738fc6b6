// The names with which "Roz nek nam" recites the day. The Roj and the Mah have their titles, in calendar order.
import type { GahId } from '../../types/times';

export const RECITED_ROJ_NAMES = [
  'Dādār Hormazd',
  'Bahman Ameshāspand',
  'Ardibehesht Ameshāspand',
  'Shehrevar Ameshāspand',
  'Spandārmad Ameshāspand',
  'Khordād Ameshāspand',
  'Amardād Ameshāspand',
  'Dae-pa-Ādar Dādār',
  'Ādar Yazad',
  'Āvān Yazad',
  'Khorshed Yazad',
  'Mohor Yazad',
  'Teshtar Tir Yazad',
  'Gosh Yazad',
  'Dae-pa-Meher Dādār',
  'Meher Yazad',
  'Sarosh Yazad',
  'Rashne Rāst Yazad',
  'Farrokh Farvardin',
  'Behrām Yazad',
  'Mino Rām',
  'Govād Yazad',
  'Dae-pa-Din Dādār',
  'Din Yazad',
  'Mino Ashishvangh',
  'Āshtād Yazad',
  'Mino Āsmān',
  'Zamyād Yazad',
  'Mino Māreshpand',
  'Mino Anerān',
];

export const RECITED_MAH_NAMES = [
  'Farrokh Farvardin',
  'Ardibehesht Ameshāspand',
  'Khordād Ameshāspand',
  'Teshtar Tir Yazad',
  'Amardād Ameshāspand',
  'Shehrevar Ameshāspand',
  'Meher Yazad',
  'Āvān Yazad',
  'Ādar Yazad',
  'Dae Dādār',
  'Bahman Ameshāspand',
  'Spandārmad Ameshāspand',
];

export const RECITED_GAH_NAMES: Record<GahId, string> = {
  havan: 'Hāvan',
  secondHavan: 'Hāvan',
  rapithwin: 'Rapithwan',
  uzirin: 'Uziran',
  aiwisruthrem: 'Aiwisruthrem',
  ushahin: 'Ushahin',
};
