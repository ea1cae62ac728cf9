import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, DeviceEventEmitter, Platform, Share } from "react-native";

import { sampleData } from "../../dev/sampleData";
import { expectResults, fill, renderApp, settle, tap } from "../support/renderApp";

const onAndroid = Platform.OS === "android";

test("a switch taps with the haptic that needs no permission", async () => {
  await renderApp(sampleData);
  await tap("tab-services");
  await act(async () =>
    fireEvent(screen.getAllByTestId("collaborator-switch")[1], "valueChange", false),
  );
  expectResults({ costPerHour: "R$ 20,00" });
  expect(Haptics.performAndroidHapticsAsync.mock.calls).toEqual(
    onAndroid ? [["context-click"]] : [],
  );
  expect(Haptics.impactAsync.mock.calls).toEqual(onAndroid ? [] : [["light"]]);
});

test("a screen reader can reorder the team and delete a product", async () => {
  const { stored } = await renderApp(sampleData);
  const perform = (id, actionName) =>
    act(async () =>
      fireEvent(screen.getAllByTestId(id)[0], "accessibilityAction", {
        nativeEvent: { actionName },
      }),
    );
  await perform("product-row", "delete");
  await tap("confirm", "tab-services");
  await perform("drag-handle", "moveDown");
  await settle();
  expect(stored("productCalcs")).toEqual(sampleData.productCalcs.slice(1));
  expect(stored("collaborators").map((person) => person.order)).toEqual([1, 0, 2]);
});

test("a quote goes to the share sheet with no costs", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp(sampleData, { language: "pt" });
  await tap("tab-services", "projects-open");
  await tap(screen.getByText("Site da padaria"), "quote", "quote-share");
  expect(share).toHaveBeenCalledWith({
    message: "Orçamento: Site da padaria\nHoras estimadas: 10\u00A0h\nValor: R$\u00A0405,41",
  });
});

test("a form opened while the keyboard is up ends above it", async () => {
  const keyboard = (change, screenY) =>
    act(async () =>
      ["Will", "Did"].forEach((when) =>
        DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY } }),
      ),
    );
  await renderApp();
  await keyboard("Show", 500);
  await tap("product-new");
  fireEvent(screen.getByTestId("screen"), "layout", { nativeEvent: { layout: { height: 800 } } });
  expect(screen.getByTestId("screen")).toHaveStyle({ paddingBottom: 300 });
  await keyboard("Hide", 800);
  expect(screen.getByTestId("screen")).toHaveStyle({ paddingBottom: 0 });
});

if (onAndroid) {
  test("the system's Back asks before dropping edits", async () => {
    await renderApp();
    await tap("product-new");
    await fill({ productCost: "50" });
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
    await tap("confirm");
    expect(screen.getByText("No calculations yet")).toBeOnTheScreen();
  });
} else {
  test("VoiceOver hears the new result and each error", async () => {
    await renderApp();
    await tap("product-new");
    for (const productCost of ["50", "5x"]) {
      await fill({ productCost });
      await settle(1000);
    }
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Suggested price: R$\u00A067,57"],
      ["This is not a number. Type it like 200 or 1,5"],
    ]);
  });
}
