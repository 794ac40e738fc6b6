import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { KHORSHED_MEHER_HOMAGE } from '../shared/khorshedMeherHomage';
import { KHORSHED_MEHER_OPENING } from '../shared/khorshedMeherOpening';
import { MEHER_HOMAGE } from '../shared/meherHomage';
import { NIYAYESH_HAOMAYO } from '../shared/niyayeshHaomayo';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ROZ_NEK_NAM_WITH_KHSHNAOTHRA } from '../shared/rozNekNamWithKhshnaothra';
import { YASHT_CLOSING_HOMAGE } from '../shared/yashtClosingHomage';
import { ZAOTA } from '../shared/zaota';
import { YENGHE_HATAM } from './yengheHatam';

const KHSHNUMAN_MEHER: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Mithrahe vouru-gaoyaoitoish,',
      'hazangro-gaoshahe,',
      'baevare-chashmano,',
      'aokhto-nāmano yazatahe,',
      'Rāmanascha khvāstrahe.',
    ],
  },
];

export const NIYAYESH_MEHER: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Meher ferāgayod',
      'dāvare rāst be-rasād.',
    ],
  },
  ...PATET_FORMULA,
  ...KHORSHED_MEHER_OPENING,
  ...KHORSHED_MEHER_HOMAGE,
  { kind: 'verse', lines: ['Mithrem vouru-gaoyaoitim yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...KHSHNUMAN_MEHER,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...MEHER_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Mithrem aiwi-dakhyum yazamaide.',
      'Mithrem antare-dakhyum yazamaide.',
      'Mithrem ā-dakhyum yazamaide.',
      'Mithrem upairi-dakhyum yazamaide.',
      'Mithrem adhairi-dakhyum yazamaide.',
      'Mithrem pairi-dakhyum yazamaide.',
      'Mithrem aipi-dakhyum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Mithra Ahura berezanta,',
      'aithyejangha ashavana yazamaide.',
      'Streushcha māonghemcha hvarecha,',
      'urvarāhu paiti baresmanyāhu,',
      'Mithrem vispanãm dakhyunãm',
      'danghu-paitim yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ahe raya khvarenanghacha,',
      'tem yazāi surunvata yasna,',
      'Mithrem vouru-gaoyaoitim zaothrābyo.',
      'Mithrem vouru-gaoyaoitim yazamaide,',
      'rāma-shayanem hushayanem',
      'Airyābyo danghubyo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ācha no jamyāt avanghe,',
      'ācha no jamyāt ravanghe,',
      'ācha no jamyāt rafnanghe,',
      'ācha no jamyāt marezhdikāi,',
      'ācha no jamyāt baeshazāi,',
      'ācha no jamyāt verethraghnāi,',
      'ācha no jamyāt havanghāi,',
      'ācha no jamyāt ashavastāi,',
      'ughro aiwithuro yasnyo vahmyo,',
      'anaiwi-drukhto',
      'vispemāi anghuhe astvaite,',
      'Mithro yo vouru-gaoyaoitish.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Tem amavantem yazatem,',
      'surem dāmohu sevishtem,',
      'Mithrem yazāi zaothrābyo.',
      'Tem pairi-jasāi',
      'vantacha nemanghacha,',
      'tem yazāi surunvata yasna,',
      'Mithrem vouru-gaoyaoitim zaothrābyo.',
      'Mithrem vouru-gaoyaoitim yazamaide.',
    ],
  },
  ...NIYAYESH_HAOMAYO,
  ...YENGHE_HATAM,
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_MEHER,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM_WITH_KHSHNAOTHRA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Gorje khoreh awazāyād,', 'Meher ferāgayod', 'dāvare rāst be-rasād.'] },
  ...YASHT_CLOSING_HOMAGE,
  { kind: 'verse', lines: ['Mithrem vouru-gaoyaoitim yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Meher ferāgayod', 'dāvare rāst be-rasād.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
