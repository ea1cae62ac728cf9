import { createContext, use } from "react";

import type { Settings } from "../model/types";
import { en } from "./locales/en";
import { ptBR, type Texts } from "./locales/pt-BR";

export type { Texts };

export const TextsContext = createContext<Texts>(ptBR);

export function useTexts(): Texts {
  return use(TextsContext);
}

export function textsFor(choice: Settings["language"], deviceLanguage: string | null): Texts {
  return (choice === "system" ? deviceLanguage : choice) === "en" ? en : ptBR;
}
