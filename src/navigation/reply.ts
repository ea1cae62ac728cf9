import { useFocusEffect } from "@react-navigation/native";
import { useId } from "react";

/** Where a screen sends its answer. It is a string, so that route params stay serialisable. */
export type ReplyAddress<Answer> = string & { readonly answer?: Answer };

const answers = new Map<string, unknown>();

/** Lets a screen opened from this one hand a value back, which arrives once this one is in front. */
export function useReply<Answer>(onAnswer: (answer: Answer) => void): ReplyAddress<Answer> {
  const address = useId();
  useFocusEffect(() => {
    const answer = answers.get(address) as Answer;
    if (answers.delete(address)) onAnswer(answer);
  });
  return address;
}

export function reply<Answer>(address: ReplyAddress<Answer> | undefined, answer: Answer): void {
  if (address) answers.set(address, answer);
}
