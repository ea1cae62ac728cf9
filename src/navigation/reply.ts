import { useEffect, useId } from "react";

/** Where a screen sends its answer. It is a string, so that route params stay serialisable. */
export type ReplyAddress<Answer> = string & { readonly answer?: Answer };

const listeners = new Map<string, (answer: never) => void>();

/** Lets a screen opened from this one hand a value back, while this one's form stays as it is. */
export function useReply<Answer>(onAnswer: (answer: Answer) => void): ReplyAddress<Answer> {
  const address = useId();
  useEffect(() => {
    listeners.set(address, onAnswer);
    return () => void listeners.delete(address);
  }, [address, onAnswer]);
  return address;
}

export function reply<Answer>(address: ReplyAddress<Answer> | undefined, answer: Answer): void {
  if (address) listeners.get(address)?.(answer as never);
}
