export type AccountServices = object;
