import type { ExpoConfig } from "expo/config";

const APP_ID = "br.app.margemviva";

// Expo's Android template asks for these, and the app uses none of them.
const TEMPLATE_PERMISSIONS = [
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

// A debug build loads its code from Metro over the network.
const allowedPermissions = process.env.APP_VARIANT === "debug" ? ["INTERNET"] : [];

const config: ExpoConfig = {
  name: "Margem Viva",
  slug: "margem-viva",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: TEMPLATE_PERMISSIONS.filter(
      (name) => !allowedPermissions.includes(name),
    ).map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#2E7D32",
    },
  },
  web: { output: "single", lang: "pt-BR" },
  plugins: [
    "expo-font",
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: "#F5F7F2",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0D1117" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
