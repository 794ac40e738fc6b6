import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { KHORSHED_MEHER_HOMAGE } from '../shared/khorshedMeherHomage';
import { KHORSHED_MEHER_OPENING } from '../shared/khorshedMeherOpening';
import { NIYAYESH_HAOMAYO } from '../shared/niyayeshHaomayo';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ROZ_NEK_NAM_WITH_KHSHNAOTHRA } from '../shared/rozNekNamWithKhshnaothra';
import { YASHT_CLOSING_HOMAGE } from '../shared/yashtClosingHomage';
import { ZAOTA } from '../shared/zaota';
import { SIROZA_11 } from '../siroza/siroza11';
import { YENGHE_HATAM } from './yengheHatam';

export const NIYAYESH_KHORSHED: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān.',
      'Setāem zabāem Dādār Ahura Mazda,',
      'rayomand khorehmand,',
      'harvesp-āgāh kerdagār,',
      'khodāvandān khodāvand,',
      'pādshāh bar hamā pādshāhān,',
      'negehdār, khāleke makhlukāt,',
      'al-rezak rozi-dehandeh,',
      'kādar o kavi o kadim,',
      'bakhshāyandeh bakhshāyeshgar',
      'meherbān, tavānā o dānā o dāvar,',
      'pāk parvardegār.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ādel pādshāhi bi-zavāl bāshad.',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Khorshed amarg rayomand',
      'aurvad-asp be-rasād.',
    ],
  },
  ...PATET_FORMULA,
  ...KHORSHED_MEHER_OPENING,
  { kind: 'verse', lines: ['Hvare-khshaetem ameshem', 'raem aurvat-aspem yazamaide.'] },
  ...KHORSHED_MEHER_HOMAGE,
  { kind: 'verse', lines: ['Hvare-khshaetem ameshem', 'raem aurvat-aspem yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...SIROZA_11,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  {
    kind: 'verse',
    lines: [
      'Hvare-khshaetem ameshem',
      'raem aurvat-aspem yazamaide.',
      'Āat yat hvare raokhshne tāpayeiti,',
      'āat yat hvare raocho tāpayeiti,',
      'hishtenti mainyavāongho yazatāongho,',
      'satemcha hazangremcha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Tat khvareno hãm-bārayeinti,',
      'tat khvareno nipārayeinti,',
      'tat khvareno bakhshenti',
      'zãm paiti Ahuradhātãm,',
      'frādhaticha ashahe gaethāo,',
      'frādhaticha ashahe tanuye,',
      'frādhaticha hvare',
      'yat ameshem raem aurvat-aspem.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āat yat hvare uzukhshyeiti,',
      'bvat zãm Ahuradhātãm yaozhdāthrem,',
      'āpem tachintãm yaozhdāthrem,',
      'āpem khānyãm yaozhdāthrem,',
      'āpem zrayanãm yaozhdāthrem,',
      'āpem armaeshtãm yaozhdāthrem,',
      'bvat dāma ashava yaozhdāthrem,',
      'yāo henti Spentahe Mainyeush.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yedhi zi hvare noit uzukhshyeiti,',
      'adha daeva vispāo merenchinti,',
      'yāo henti hapto-karshvohva.',
      'Navachish mainyava yazata',
      'anghava astvaiti,',
      'paitidrãm noit paitishtãm vidhenti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yo yazaite hvare',
      'yat ameshem raem aurvat-aspem,',
      'paitishtātee temanghãm,',
      'paitishtātee',
      'temaschithranãm daevanãm,',
      'paitishtātee tāyunãmcha hazasnãmcha,',
      'paitishtātee',
      'yātunãmcha pairikanãmcha,',
      'paitishtātee',
      'ithyejangho marshaonahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yazaite Ahurem Mazdãm,',
      'yazaite Ameshe Spente,',
      'yazaite haom urvānem,',
      'khshnāvayeiti vispe',
      'mainyavacha yazata gaethyācha,',
      'yo yazaite hvare',
      'yat ameshem raem aurvat-aspem.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yazāi Mithrem vouru-gaoyaoitim,',
      'hazangra-gaoshem,',
      'baevare-chashmanem.',
      'Yazāi vazrem hunivikhtem',
      'kameredhe paiti daevanãm,',
      'Mithro yo vouru-gaoyaoitish.',
      'Yazāi hakhedhremcha,',
      'yat asti hakhedhranãm vahishtem,',
      'antare māonghemcha hvarecha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ahe raya khvarenanghacha,',
      'tem yazāi surunvata yasna,',
      'Hvare-khshaetem ameshem',
      'raem aurvat-aspem zaothrābyo.',
      'Hvare-khshaetem ameshem',
      'raem aurvat-aspem yazamaide.',
    ],
  },
  ...NIYAYESH_HAOMAYO,
  ...YENGHE_HATAM,
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...SIROZA_11,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  {
    kind: 'verse',
    lines: [
      'Ahurānish Ahurahe,',
      'vahishtābyo zaothrābyo,',
      'sraeshtābyo zaothrābyo,',
      'dahmo-pairi-angharshtābyo',
      'zaothrābyo.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM_WITH_KHSHNAOTHRA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Gorje khoreh awazāyād,', 'Khorshed amarg rayomand', 'aurvad-asp be-rasād.'] },
  ...YASHT_CLOSING_HOMAGE,
  { kind: 'verse', lines: ['Hvare-khshaetem ameshem', 'raem aurvat-aspem yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Khorshed amarg rayomand', 'aurvad-asp be-rasād.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
