import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { App } from "../../src/App";

export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app, with all its providers, on a storage that holds `data`. */
export async function renderApp(data = {}, { language = "en", fails = undefined } = {}) {
  const storage = createMemoryStorage(data);
  if (fails) storage.fails = fails;
  useLocales.mockReturnValue([{ languageCode: language }]);
  render(<App storage={storage} />);
  await settle();
  return { storage, stored: (key) => JSON.parse(storage.items.get(key) ?? "null") };
}

export async function tap(...targets) {
  for (const target of targets) {
    await act(async () =>
      fireEvent.press(typeof target === "string" ? screen.getByTestId(target) : target),
    );
    await settle();
  }
}

export async function fill(fields) {
  for (const [name, text] of Object.entries(fields)) {
    await act(async () =>
      fireEvent.changeText(screen.getAllByTestId(`field-${name}`).at(-1), text),
    );
    await settle();
  }
}

export function expectResults(results) {
  for (const [name, text] of Object.entries(results)) {
    expect(screen.getByTestId(`result-${name}`)).toHaveTextContent(text);
  }
}
