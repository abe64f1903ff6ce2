import "expo-router/testing-library";
import { configure } from "@testing-library/react-native";
import { View } from "react-native";
import { deletePhoneFiles, resetPhone } from "@/test/expo-fakes/phone";

// jest-expo replaces this module with stubs, which would hide the fake.
jest.unmock("expo-file-system/legacy");
// expo-router's stub of Reanimated lacks what the sortable grid needs. The real package supports Jest.
jest.dontMock("react-native-reanimated");
// A "use dom" component compiles to this web view, which needs a dev server and a native view.
jest.mock("expo/dom/internal", () => ({ WebView: "WebView" }));

// The first visit to a screen transpiles its modules.
configure({ asyncUtilTimeout: 120_000 });

// It warns about each animated ref, because the test renderer has no native views.
const { configureReanimatedLogger, ReanimatedLogLevel } = require("react-native-reanimated");
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// FlashList renders no row until it has measured itself.
View.prototype.measureLayout = (_relativeView, onSuccess) => onSuccess(0, 0, 390, 844);

beforeEach(() => {
  // The services update the screens on their own schedule, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
  jest.spyOn(console, "error").mockClear();
  jest.spyOn(console, "warn").mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

afterAll(deletePhoneFiles);
