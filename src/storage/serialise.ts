export interface SizedText {
  text: string;
  bytes: number;
}

export function sized(text: string): SizedText {
  return { text, bytes: new TextEncoder().encode(text).length };
}

const serialised = new WeakMap<object, SizedText>();

/** Once per value: the limit check and the write that follows it need the same text. */
export function serialise(value: object): SizedText {
  const result = serialised.get(value) ?? sized(JSON.stringify(value));
  serialised.set(value, result);
  return result;
}
