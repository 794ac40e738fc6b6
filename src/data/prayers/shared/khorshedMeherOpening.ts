import type { Passage } from '../../../types/prayer';
import { KHSHNAOTHRA_TAROIDITE } from './khshnaothraTaroidite';

const NIYAYESH_HOMAGE_HAVAN: Passage[] = [
  {
    kind: 'repetition',
    count: 3,
    passages: [{ kind: 'verse', lines: ['Vohu ukhshyā mananghā,', 'khshathrā ashāchā ushtā tanum.'] }],
  },
];

const NIYAYESH_HOMAGE_RAPITHWIN: Passage[] = [
  {
    kind: 'repetition',
    count: 3,
    passages: [{ kind: 'verse', lines: ['Imā raochāo', 'barezishtem barezimanãm.'] }],
  },
];

const NIYAYESH_HOMAGE_UZIRIN: Passage[] = [
  {
    kind: 'repetition',
    count: 3,
    passages: [{ kind: 'verse', lines: ['Yahmi Spentā thwā Mainyu', 'urvaese jaso.'] }],
  },
];

export const KHORSHED_MEHER_OPENING: Passage[] = [
  { kind: 'instruction', id: 'bowAtNemase' },
  {
    kind: 'verse',
    lines: [
      'Nemase-te Ahura Mazda,',
      'nemase-te Ahura Mazda,',
      'nemase-te Ahura Mazda,',
      'thrishchit paro anyāish dāmãn.',
      'Nemo ve Ameshāo Spentāo,',
      'vispe hvare-hazaoshāo.',
      'Aetat jamyāt Ahurem Mazdãm,',
      'aetat Ameshe Spente,',
      'aetat ashaonãm fravashish,',
      'aetat Vayãm daregho-khvadhātem.',
    ],
  },
  ...KHSHNAOTHRA_TAROIDITE,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Ferastuye humatoibyaschā',
      'hukhtoibyaschā hvarshtoibyaschā,',
      'mãthwoibyaschā vakhedhwoibyaschā',
      'varshtvoibyaschā.',
      'Aibigairyā daithe vispā humatāchā',
      'hukhtāchā hvarshtāchā.',
      'Paitirichyā daithe vispā dushmatāchā',
      'duzhukhtāchā duzhvarshtāchā.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ferā ve rāhi Ameshā Spentā,',
      'yasnemchā vahmemchā,',
      'ferā mananghā, ferā vachanghā,',
      'ferā shyaothanā, ferā anghuyā,',
      'ferā tanvaschit khvakhyāo ushtanem.',
      'Staomi ashem.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'instruction', id: 'bowAtNemo' },
  { kind: 'verse', lines: ['Nemo Ahurāi Mazdāi,', 'nemo Ahurāi Mazdāi,', 'nemo Ahurāi Mazdāi.'] },
  {
    kind: 'verse',
    lines: [
      'Nemo Ameshaeibyo Spentaeibyo,',
      'nemo Mithrāi vouru-gaoyaoitee,',
      'nemo Hvare-khshaetāi aurvat-aspāi,',
      'nemo ābyo doithrābyo',
      'yāo Ahurahe Mazdāo,',
      'nemo Geush, nemo Gayehe,',
      'nemo Zarathushtrahe Spitāmahe',
      'ashaono fravashee,',
      'nemem vispayāo ashaono stoish,',
      'haithyāicha bavãithyāicha',
      'bushyãithyāicha.',
    ],
  },
  {
    kind: 'gahVariants',
    variants: [
      { gahIds: ['havan'], passages: NIYAYESH_HOMAGE_HAVAN },
      { gahIds: ['secondHavan', 'rapithwin'], passages: NIYAYESH_HOMAGE_RAPITHWIN },
      { gahIds: ['uzirin'], passages: NIYAYESH_HOMAGE_UZIRIN },
    ],
  },
  { kind: 'instruction', id: 'bowToSun' },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
];
