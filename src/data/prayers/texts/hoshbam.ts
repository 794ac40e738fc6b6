import type { Passage } from '../../../types/prayer';
import { AHUNEM_VAIRIM } from '../shared/ahunemVairim';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

const HOSHBAM_REFRAIN: Passage[] = [
  {
    kind: 'verse',
    lines: ['Asha vahishta, asha sraeshta,', 'daresāma thwā,', 'pairi thwā jamyāma,', 'hamem thwā hakhma.'],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const HOSHBAM: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Atha imãm vacho drenjayoish,',
      'yoi anghen vārethraghnyotememcha',
      'baeshazyotememcha.',
      'Pancha Ahuna vairya frasrāvayoish.',
    ],
  },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 5 },
  ...AHUNEM_VAIRIM,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 1 },
  { kind: 'reference', textId: 'kem-na-mazda', count: 1 },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 21 },
  { kind: 'reference', textId: 'ashem-vohu', count: 12 },
  { kind: 'verse', lines: ['Nemase-te Hoshbāmi,', 'nemase-te Hoshbāmi,', 'nemase-te Hoshbāmi.'] },
  {
    kind: 'verse',
    lines: [
      'Aetat dim vispanãm mazishtem',
      'dazdyāi ahumcha ratumcha,',
      'yim Ahurem Mazdãm,',
      'snathāi angrahe mainyeush drvato,',
      'snathāi aeshmahe khrvi-draosh,',
      'snathāi māzainyanãm daevanãm,',
      'snathāi vispanãm daevanãm',
      'varenyanãmcha drvatãm.',
    ],
  },
  { kind: 'verse', isUndertone: true, lines: ['Shekasteh Ganāmino,', 'bar Ahereman leānat sad hazār bār.'] },
  {
    kind: 'verse',
    lines: [
      'Fradathāi Ahurahe Mazdāo',
      'raevato khvarenanghato,',
      'fradathāi Ameshanãm Spentanãm,',
      'fradathāi Tishtryehe stāro',
      'raevato khvarenanghato,',
      'fradathāi narsh ashaono,',
      'fradathāi vispanãm',
      'Spentahe Mainyeush',
      'dāmanãm ashaonãm.',
    ],
  },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  {
    kind: 'verse',
    lines: [
      'Vanghucha vanghuyāoscha āfrināmi,',
      'vispayāo ashaono stoish,',
      'haithyāicha bavãithyāicha',
      'bushyãithyāicha,',
      'ashim rāsaintim',
      'daregho-vārethmanem,',
      'mishāchim hvo-aiwishāchim,',
      'mishāchim āfrasāonghaitim.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Barentim vispāo baeshazāo,',
      'apãmcha gavãmcha urvaranãmcha,',
      'taurvayeintim vispāo tbaeshāo,',
      'daevanãm mashyānãmcha,',
      'areshyantãm ahmāicha nmānāi,',
      'ahmāicha nmānahe nmāno-patee.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vanghuhishcha adhāo,',
      'vanghuhishcha ashayo,',
      'hupaurvāo vahehish,',
      'aparāo rāsaintish',
      'daregho-vārethmano,',
      'yatha no mazishtāoscha',
      'vahishtāoscha sraeshtāoscha',
      'ashayo erenavante.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ameshanãm Spentanãm,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha,',
      'fradathāi ahe nmānahe,',
      'fradathāi vispayāo ashaono stoish,',
      'hamistee vispayāo drvato stoish.',
      'Stavas ashā ye hudāo yoi henti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vasascha tu Ahura Mazda,',
      'ushtācha khshaesha',
      'havanãm dāmanãm,',
      'vaso āpo, vaso urvarāo,',
      'vaso vispa vohu asha-chithra.',
      'Khshayamnem ashavanem dāyata,',
      'akhshayamnem drvantem.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vaso-khshathro khyāt ashava,',
      'avaso-khshathro khyāt drvāo,',
      'gato hamisto nizhbereto,',
      'hacha Spentahe Mainyeush dāmabyo,',
      'varato avaso-khshathro.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Hakhshaya azemchit yo Zarathushtro,',
      'fratemãn nmānanãmcha visãmcha',
      'zantunãmcha dakhyunãmcha,',
      'anghāo daenayāo',
      'anumatayaecha anukhtayaecha',
      'anvarshtayaecha,',
      'yā Āhuirish Zarathushtrish.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yatha no āonghãm shyāto manāo,',
      'vahishto urvãno,',
      'khvāthravaitish tanvo hento,',
      'vahishto anghush,',
      'ākāoschoit āhuire Mazda jasentãm.',
    ],
  },
  { kind: 'repetition', count: 3, passages: HOSHBAM_REFRAIN },
  ...CLOSING_PRAYERS,
];
