/** The reason that the tasks run. */
export type Trigger = 'launch' | 'foreground' | 'backgroundFetch' | 'dataChange' | 'zoneChange';
