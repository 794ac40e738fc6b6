import type { Passage } from '../../../types/prayer';

export const SAROSH_YASHT_YO_VANANO: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Yo vanano kayadhahe,',
      'yo vanano kāidhyehe,',
      'yo janta daevayāo drujo,',
      'ash-aojangho ahum-merencho,',
      'yo hareta aiwyākhshtacha,',
      'vispayāo fravoish gaethayāo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yo anavanghabdemno zaenangha,',
      'nipāiti Mazdāo dāmãn,',
      'yo anavanghabdemno zaenangha,',
      'nish-haurvaiti Mazdāo dāmãn,',
      'yo vispem ahum astvantem,',
      'eredhwa snaithisha nipāiti,',
      'pascha hu frāshmo-dāitim.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yo noit paschaeta hushkhvafa,',
      'yat mainyu dāmãn daidhitem,',
      'yascha Spento Mainyush yascha angro,',
      'hishāro ashahe gaethāo,',
      'yo vispāish ayãncha khshafnascha,',
      'yuidhyeiti māzanyaeibyo',
      'hadha daevaeibyo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ho noit tarshto frānāmāite,',
      'thwaeshāt paro daevaeibyo.',
      'Frā ahmāt paro vispe daeva,',
      'anuso tarshta nemante,',
      'tarshta temangho dvarenti.',
    ],
  },
];
