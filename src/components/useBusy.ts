import { useState } from "react";

export const nextPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** For work that can hold the thread: the spinner is on screen before it starts. */
export function useBusy(): [
  busy: boolean,
  run: <Result>(work: () => Result | Promise<Result>) => Promise<Result>,
] {
  const [busy, setBusy] = useState(false);

  function run<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    setBusy(true);
    return nextPaint()
      .then(work)
      .finally(() => setBusy(false));
  }

  return [busy, run];
}
