/** Hermes provides this class, but React Native does not declare its type. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
