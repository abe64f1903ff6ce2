import { execFileSync } from "node:child_process";
import { fireEvent, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

/** Returns the component that `runEntry` registers. */
export function getRootComponent(runEntry) {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  runEntry();
  const [, provideComponent] = registerComponent.mock.lastCall;
  return provideComponent();
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

/** `name` is the element's label or one of the texts inside it. */
export async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressElement("button", name);
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The test renderer has no layout engine, so a view that waits for its size needs this event. */
export function emitLayout() {
  for (const view of screen.root.findAll((node) => node.type === "View" && node.props.onLayout)) {
    fireEvent(view, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
  }
}

/** Stands in for the phone's web view. */
export async function printWithChromium(html, pageSize) {
  const input = JSON.stringify({ html, pageSize });
  return execFileSync(process.execPath, ["--import", "tsx", "test/phone/print-html.ts"], { input });
}
