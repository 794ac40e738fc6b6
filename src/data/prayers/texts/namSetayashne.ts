import type { Passage } from '../../../types/prayer';
import { BA_NAME_YAZAD } from '../shared/baNameYazad';

const NAM_SETAYASHNE_REFRAIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Setāyashne Dādār Ahura Mazda,',
      'harvesp-āgāh tavānā o tavāngar,',
      'haft Ameshāspand,',
      'Behrām Yazad pirozgar dushman-zadār,',
      'Amahe hutāshtahe be-rasād.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NAM_SETAYASHNE: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...BA_NAME_YAZAD,
  {
    kind: 'verse',
    lines: [
      'Nām setāyashne oe Ahura Mazda,',
      'hamā-bud o hamā-hast o hamā-bed.',
      'Nāme yazade Spenā-mino,',
      'andarach minoān mino.',
      'Azash khudash yak nām Ahuramazdach.',
      'Khodāe mehest o tavānā o dānā,',
      'o dādār o parvartār o pānā,',
      'o khāvar o kerfehgar o avakhshidār,',
      'avizeh veh dādastāni hamā-zor.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Sepās oe buzorg hastiān,',
      'ke āfrid avanid,',
      'o pa khesh angāmbati zor dānāi,',
      'avartar shash Ameshāspandān,',
      'avad vesh yazdān,',
      'roshan behesht garothmān,',
      'o gerd āsmān, o khur tāvā,',
      'o māh bāmi, o satare vash-tokhm,',
      'o bād, andarvāe, o āv, o ātash,',
      'o zamin, o orvar, o gospand,',
      'o ayokhshast, o mardum.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yazashne o niyāyashne',
      'az oe Khodāe kerfehgar,',
      'ke meh kard az har getihā dahashnān',
      'mardum pa gavāesh,',
      'mādān dād o shehriyāreshe angām,',
      'rāyenidāresh dāmān,',
      'pa rakhma angezashne parhez devān.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Namāz oe vispa-āgāh ash khāvar,',
      'kesh farestid pa Zartosht',
      'Spitamān asho farohar,',
      'ashtash o dāmān',
      'dine dāneshne vāharashne,',
      'āsne-kheradi goshosrute-kheradi.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Dānāesh o rāyenidāresh',
      'vispa hastān o budān o bedān,',
      'farhangān farhang Mãthra Spenta,',
      'ku bed ravān hupul bokhtāresh,',
      'az dozakh vadārdār,',
      'oe ān pahlum akhān ashoān,',
      'roshan hend hubui hamā-nekash.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Pa farmāne to khāvar,',
      'pa farmāne to khāvar,',
      'pa farmāne to khāvar,',
      'padiram o minam o goyam o varzam',
      'dine avizeh.',
      'Āstuān hom pa har kerfeh,',
      'awākhsh az vispa bazeh,',
      'o avizeh dāram khudash',
      'āsnideh kunashne parhezashne,',
      'o pāk shash zorāne jān,',
      'manashne o gavashne o kunashne,',
      'o vir o hosh o kherad.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Pa kāme to kerfehgar,',
      'tavānam kard ān i to parastashne,',
      'pa beh manashne,',
      'beh gavashne, beh varzashne.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Shāyam rāhe roshan,',
      'ku oem na rasad garān pazd dozakh,',
      'vadiram pa Cheshandarg,',
      'rasam oe ān behesht,',
      'pur-bui harvesp-pesid hamā-khāresh.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Setāyashne oe avakhshidār Khodāe,',
      'ke kāme kerfeh pādāshne kunad',
      'farmān-rāyenidārān,',
      'avdum bujed darvandānach az dozakh,',
      'o avizehā vināred vispa.',
    ],
  },
  { kind: 'repetition', count: 3, passages: NAM_SETAYASHNE_REFRAIN },
];
