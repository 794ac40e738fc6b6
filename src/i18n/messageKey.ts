import type { ENGLISH_CATALOG } from './locales/en';

/** Removes a plural or ordinal suffix, such as `_one` or `_ordinal_few`. */
type BaseName<Name> = Name extends `${infer Base}_${string}` ? Base : Name;

type KeyPaths<Node> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? BaseName<Name>
    : `${Name}.${KeyPaths<Node[Name]>}`;
}[keyof Node & string];

/** The dotted path of a message in the English catalog, such as `common.tryAgain`. */
export type MessageKey = KeyPaths<typeof ENGLISH_CATALOG>;

/** The names under `Prefix`, such as `amas` and `poonam` under `times.moonDays`. */
export type MessageName<Prefix extends string, Key = MessageKey> = Key extends `${Prefix}.${infer Name}`
  ? Name
  : never;
