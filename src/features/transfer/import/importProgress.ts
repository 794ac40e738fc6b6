/** The part of the progress bar that each phase of a preview fills. */
export const IMPORT_PHASES = {
  parse: { startProgress: 0, endProgress: 0.4 },
  read: { startProgress: 0.4, endProgress: 0.7 },
  build: { startProgress: 0.7, endProgress: 0.8 },
  indexStored: { startProgress: 0.8, endProgress: 0.85 },
  compare: { startProgress: 0.85, endProgress: 1 },
};
