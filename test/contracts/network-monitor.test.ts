import { expect } from "vitest";
import { test } from "./subject";

test.for([true, false])("isOnline reports %s", async (isOnline, { subject: { controls, networkMonitor } }) => {
  controls.setState({ isOnline });
  expect(await networkMonitor.isOnline()).toBe(isOnline);
});

test("only a subscribed listener is notified", async ({ subject: { controls, networkMonitor } }) => {
  const notifications = [];
  const unsubscribe = networkMonitor.subscribe(() => notifications.push("unsubscribed"));
  networkMonitor.subscribe((isOnline) => notifications.push(isOnline));
  unsubscribe();
  controls.setState({ isOnline: false });
  await expect.poll(() => notifications).toEqual([false]);
});
