import type { RootStackParamList } from './routes';

/** The name of a route that requires no parameters. */
export type ParameterlessRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name] ? Name : never;
}[keyof RootStackParamList];
