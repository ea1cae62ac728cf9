// The raw values. Components take their roles from roles.ts.

export const palette = {
  white: "#FFFFFF",
  sage: {
    50: "#F5F7F2",
    100: "#F0F4EC",
    150: "#EEF2E8",
    200: "#E8EDE2",
    300: "#D4DCC8",
    600: "#5A6B52",
    900: "#1A2E1A",
  },
  navy: { 400: "#8B949E", 700: "#30363D", 800: "#1C2333", 850: "#161B22", 900: "#0D1117" },
  green: { 100: "#D5E3D0", 500: "#16A34A", 700: "#2E7D32" },
  gold: { 100: "#F0E6D3", 500: "#F5B731", 900: "#363123" },
  red: { 100: "#FEE2E2", 300: "#FCA5A5", 700: "#B91C1C", 950: "#3B1D24" },
  amber: { 100: "#FEF3C7", 300: "#FDBA74", 600: "#D97706", 800: "#92400E", 950: "#3D2A17" },
  emerald: { 100: "#D1FAE5", 300: "#6EE7B7", 800: "#065F46", 950: "#14352E" },
  blue: { 100: "#DBEAFE", 300: "#93C5FD", 700: "#1D4ED8", 950: "#1B2F52" },
  slate: { 300: "#B6C2D2", 400: "#94A3B8", 500: "#64748B" },
  cyan: { 600: "#0891B2" },
  violet: { 500: "#8B5CF6" },
  pink: { 500: "#EC4899" },
  brown: { 500: "#A1785A" },
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const fontFamily = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
