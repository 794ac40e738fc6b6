import type { GahId } from '../types/times';

/** The start and end colours of the hero card in each Gah, from warm daylight to night. */
export const HERO_GRADIENTS: Record<GahId, [string, string]> = {
  havan: ['#8C2A22', '#5A1020'],
  rapithwin: ['#86320F', '#641424'],
  secondHavan: ['#86320F', '#641424'],
  uzirin: ['#841F38', '#4C0F26'],
  aiwisruthrem: ['#5A1438', '#2C0B22'],
  ushahin: ['#3D1640', '#3A0C1E'],
};
