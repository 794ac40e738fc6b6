import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { NEMASE_TE_ATARSH } from '../shared/nemaseTeAtarsh';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ROZ_NEK_NAM } from '../shared/rozNekNam';
import { YASHT_CLOSING_HOMAGE } from '../shared/yashtClosingHomage';
import { ZAOTA } from '../shared/zaota';
import { SIROZA_09 } from '../siroza/siroza09';

const NIYAYESH_ATASH_GRADES: Passage[] = [
  { kind: 'instruction', id: 'atAtashBehram' },
  { kind: 'verse', lines: ['Ātash Behrām ādar farā.'] },
  { kind: 'instruction', id: 'atAtashAdaran' },
  { kind: 'verse', lines: ['Ātash Ādarān ādar farā.'] },
  { kind: 'instruction', id: 'atDadgah' },
  { kind: 'verse', lines: ['Ātash Dādgāh ādar farā.'] },
  { kind: 'instruction', id: 'afterFireGrades' },
];

const KHSHNUMAN_ATASH: Passage[] = [
  { kind: 'verse', lines: ['Āthro Ahurahe Mazdāo puthra,', 'tava Ātarsh puthra Ahurahe Mazdāo.'] },
  ...SIROZA_09,
];

export const NIYAYESH_ATASH: Passage[] = [
  { kind: 'instruction', id: 'bowAtEveryNemase' },
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Pa nāme yazdān,', 'Ahura Mazda Khodāe awazuni,', 'gorje khoreh awazāyād.'] },
  ...NIYAYESH_ATASH_GRADES,
  ...PATET_FORMULA,
  {
    kind: 'verse',
    lines: [
      'Us moi uzāreshvā Ahurā,',
      'Ārmaiti tevishim dasvā,',
      'Spenishtā Mainyu Mazdā,',
      'vanghuyā zavo ādā,',
      'ashā hazo emavat,',
      'vohu mananghā feseratum.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Rafedhrāi vouru-chashāne,',
      'doishi moi yā ve abifrā,',
      'tā khshathrahyā Ahurā,',
      'yā vangheush ashish manangho,',
      'fro Spentā Ārmaite,',
      'ashā daenāo fradakhshayā.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'At rātãm Zarathushtro,',
      'tanvaschit khvakhyāo ushtanem,',
      'dadāiti paurvatātem,',
      'mananghaschā vangheush Mazdāi,',
      'shyaothanahyā ashāi yāchā,',
      'ukhdhakhyāchā',
      'seraoshem khshathremchā.',
    ],
  },
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...KHSHNUMAN_ATASH,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  {
    kind: 'verse',
    lines: [
      'Yasnemcha vahmemcha huberetimcha,',
      'ushta-beretimcha vanta-beretimcha',
      'āfrināmi,',
      'tava Ātarsh puthra Ahurahe Mazdāo.',
      'Yesnyo ahi vahmyo,',
      'yesnyo buyāo vahmyo,',
      'nmānāhu mashyākanãm.',
      'Ushta buyāt ahmāi naire,',
      'yase-thwā bādha frāyazāite,',
      'aesmo-zasto baresmo-zasto,',
      'gao-zasto hāvano-zasto.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Dāityo-aesmi buyāo,',
      'dāityo-baoidhi buyāo,',
      'dāityo-pithwi buyāo,',
      'dāityo-upasayeni buyāo,',
      'perenāyush-harethre buyāo,',
      'dahmāyush-harethre buyāo,',
      'Ātarsh puthra Ahurahe Mazdāo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Saoche buye ahmya nmāne,',
      'mat-saoche buye ahmya nmāne,',
      'raochahi buye ahmya nmāne,',
      'vakhshathe buye ahmya nmāne,',
      'dareghemchit aipi zravānem,',
      'upa surãm frasho-keretim,',
      'hadha surayāo',
      'vanghuyāo frasho-keretoit.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Dāyāo me',
      'Ātarsh puthra Ahurahe Mazdāo,',
      'āsu khvāthrem,',
      'āsu thrāitim, āsu jitim,',
      'pouru khvāthrem,',
      'pouru thrāitim, pouru jitim,',
      'mastim spāno,',
      'khshviwrem hizvãm, urune ushi,',
      'khratum paschaeta masita',
      'mazāontem apairi-āthrem,',
      'nairyãm paschaeta hãm-varetim.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Eredhwo-zangãm akhvafnyãm,',
      'thrishum asnãmcha khshafnãmcha,',
      'āsito-gātum jaghāurum,',
      'tuthrushãm āsnãm frazantim,',
      'karsho-rāzãm vyākhanãm,',
      'hãm-raodhãm hvāpãm,',
      'ãzo-bujim hvirãm,',
      'yā me frādhayāt nmānemcha visemcha,',
      'zantumcha dakhyumcha',
      'danghu-sastimcha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Dāyāo me',
      'Ātarsh puthra Ahurahe Mazdāo,',
      'yā me anghat afrasāonghāo,',
      'nuremcha yavaecha tāite,',
      'vahishtem ahum ashaonãm,',
      'raochanghem vispo-khvāthrem.',
      'Zaze buye vanghāucha mizhde,',
      'vanghāucha sravahi,',
      'urunaecha dareghe havanghe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispaeibyo sastim baraiti',
      'Ātarsh Mazdāo Ahurahe,',
      'yaeibyo aem hãm-pachāite',
      'khshāfnimcha suirimcha.',
      'Vispaeibyo hacha izyeite',
      'huberetimcha ushta-beretimcha',
      'vanta-beretimcha, Spitama.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispanãm para-charentãm',
      'Ātarsh zasta ādidhaya,',
      'chim hakha hashe baraiti,',
      'fracharethwāo armaeshāidhe.',
      'Ātarem spentem yazamaide,',
      'takhmem hentem rathaeshtārem.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āat yezi-she aem baraiti',
      'aesmem vā ashaya beretem,',
      'baresma vā ashaya frastaretem,',
      'urvarãm vā hadhānaepatãm,',
      'ā-he paschaeta frinaiti',
      'Ātarsh Mazdāo Ahurahe,',
      'khshnuto atbishto haghdhanghum.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Upa thwā hakhshoit geush vãthwa,',
      'upa viranãm pourutās,',
      'upa thwā verezvatcha mano,',
      'verezvaticha hakhshoit anghuha,',
      'urvākhsh-anghuha gaya jighaesha,',
      'tāo khshapano yāo jvāhi.',
      'Imat Āthro āfrivanem,',
      'yo ahmāi aesmem baraiti,',
      'hikush raochas-pairishtãn,',
      'ashahe bereja yaozhdātãn.',
    ],
  },
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_ATASH,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  {
    kind: 'verse',
    lines: [
      'At toi Ātarem Ahurā,',
      'aojonghvantem ashā usemahi,',
      'asishtem emavantem,',
      'stoi rapante chithrā-avanghem,',
      'at Mazdā daibishyante,',
      'zastā-ishtāish dereshtā-aenanghem.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM,
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Gorje khoreh awazāyād.'] },
  ...NIYAYESH_ATASH_GRADES,
  {
    kind: 'verse',
    lines: [
      'Ādarān shāh pirozgar,',
      'Ādar Gushasp, Ādar Khordād,',
      'Ādar Burzin Meher,',
      'o avare ādarān o ātashān,',
      'ke pa dādgāh neshāst ested.',
      'Gorje khoreh awazāyād mino Karko.',
    ],
  },
  ...YASHT_CLOSING_HOMAGE,
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
