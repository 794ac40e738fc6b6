import type { Passage } from '../../../types/prayer';
import { BA_NAME_YAZAD } from '../shared/baNameYazad';

export const DOA_TANDOROSTI: Passage[] = [
  ...BA_NAME_YAZAD,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  {
    kind: 'verse',
    lines: [
      'Tandorosti der-zivashni āwāyad,',
      'khoreh anghad ashahidār.',
      'Yazdāne minoyān, yazdāne getiyān,',
      'haft Ameshāspandān,',
      'myazd roshan hame be-rasād.',
      'In doāyān bād, in khvāhā bād,',
      'hame andar kasānrā',
      'Zarthushti din shād bād.',
      'Aedun bād.',
    ],
  },
  { kind: 'verse', lines: ['Yā bāri Khodā,', 'khodāvande ālamrā,', 'hame anjumanrā,'] },
  { kind: 'names' },
  {
    kind: 'verse',
    lines: ['bā farzandān,', 'hazār sāl der bedār,', 'shād bedār, tandorost bedār,', 'aedun bedār.'],
  },
  {
    kind: 'verse',
    lines: [
      'Bar sare arzāniyān,',
      'sālhāe bisyār',
      'va karanhāe bishumār,',
      'bāki va pāyandeh dār.',
      'Hazārān hazār āfrin bād.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Sāl khojasteh bād,',
      'roz farrokh bād,',
      'māh mubārak bād.',
      'Chandin sāl, chandin roz,',
      'chandin māh,',
      'bisyār sāl arzānidār,',
      'yazashne va niyāyashne',
      'va rādi va zor barashne.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ashahidār',
      'avare hamā kāro kerfehā.',
      'Tandorosti bād,',
      'neki bād, khub bād.',
      'Aedun bād, aeduntaraj bād,',
      'pa yazdān va Ameshāspandān',
      'kāme bād.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
