export const TAX_MODES = ["percent", "mei"] as const;
export const DIRECTIONS = ["marginToPrice", "priceToMargin"] as const;
export const LANGUAGE_CHOICES = ["system", "pt-BR", "en"] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;
