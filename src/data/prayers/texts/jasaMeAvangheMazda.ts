import type { Passage } from '../../../types/prayer';

export const JASA_ME_AVANGHE_MAZDA: Passage[] = [
  { kind: 'verse', lines: ['Jasa me avanghe Mazda,', 'jasa me avanghe Mazda,', 'jasa me avanghe Mazda.'] },
  {
    kind: 'verse',
    lines: ['Mazdayasno ahmi,', 'Mazdayasno Zarathushtrish,', 'fravarāne', 'āstutaschā fravaretaschā.'],
  },
  { kind: 'verse', lines: ['Āstuye humatem mano,', 'āstuye hukhtem vacho,', 'āstuye hvarshtem shyaothnem.'] },
  {
    kind: 'verse',
    lines: [
      'Āstuye daenãm',
      'vanghuhim Māzdayasnim,',
      'fraspāyaokhedhrãm,',
      'nidhāsnaithishem,',
      'khaetvadathãm, ashaonim,',
      'yā hāitinãmchā bushyeintinãmchā',
      'mazishtāchā',
      'vahishtāchā sraeshtāchā,',
      'yā Āhuirish Zarathushtrish.',
    ],
  },
  {
    kind: 'verse',
    lines: ['Ahurāi Mazdāi', 'vispā vohu chinahmi.', 'Aeshā asti daenayāo', 'Māzdayasnoish āstuitish.'],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
