import type { Passage } from '../../../types/prayer';

export const KEM_NA_MAZDA_OPENING: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Kem nā Mazdā',
      'mavaite pāyum dadāt,',
      'hyat mā dregvāo',
      'didareshatā aenanghe,',
      'anyem thwahmāt',
      'āthraschā mananghaschā,',
      'yayāo shyaothnāish',
      'ashem thraoshtā Ahurā,',
      'tãm moi dãstvãm',
      'daenayāi frāvaochā.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ke verethrem-jā',
      'thwā poi senghā yoi henti,',
      'chithrā moi dãm',
      'ahumbish ratum chizhdi,',
      'at hoi vohu',
      'Seraosho jantu mananghā,',
      'Mazdā ahmāi',
      'yahmāi vashi kahmāichit.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Pāta-no tbishyantat pairi,',
      'Mazdāoscha',
      'Ārmaitishcha Spentascha.',
      'Nase daevi drukhsh,',
      'nase daevo-chithre,',
      'nase daevo-frakarshte,',
      'nase daevo-fradāite.',
      'Apa drukhsh nase,',
      'apa drukhsh dvāra,',
      'apa drukhsh vinase,',
      'apākhedhre apa-nasyehe,',
      'mā merenchainish',
      'gaethāo astvaitish ashahe.',
    ],
  },
];
