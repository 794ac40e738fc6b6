import type { Passage } from '../../../types/prayer';

export const AHMAI_RAESHCHA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ahmāi raeshcha khvarenascha,',
      'ahmāi tanvo drvatātem,',
      'ahmāi tanvo vazdvare,',
      'ahmāi tanvo verethrem,',
      'ahmāi ishtim pourush-khvāthrãm,',
      'ahmāi āsnãmchit frazantim,',
      'ahmāi dareghãm daregho-jitim,',
      'ahmāi vahishtem ahum ashaonãm,',
      'raochanghem vispo-khvāthrem.',
    ],
  },
  { kind: 'verse', lines: ['Atha jamyāt yatha āfrināmi.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
