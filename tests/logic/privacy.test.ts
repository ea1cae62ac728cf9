import { execFileSync } from "node:child_process";

/** The Android manifest and iOS Info.plist that a build would get, after every config plugin. */
function resolvedConfig(variant = "") {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const { android, ios } = JSON.parse(json)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  return { permissions, application: manifest.application[0].$, infoPlist: ios.infoPlist };
}

test("the app asks for no permission, and keeps its data out of cloud backups", () => {
  const { permissions, application, infoPlist } = resolvedConfig();
  expect(permissions).toEqual([]);
  expect(application["android:allowBackup"]).toBe("false");
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

test("a debug build gets the network back, and nothing else", () => {
  expect(resolvedConfig("debug").permissions).toEqual(["android.permission.INTERNET"]);
});
