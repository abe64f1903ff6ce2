import { describe, expect, vi } from "vitest";
import { test } from "./subject";

describe.for(["photoLibrary", "camera", "location"])("the %s permission", (kind) => {
  test.for(["granted", "denied"])("goes from undetermined to %s", async (permissionResponse, { subject }) => {
    subject.controls.setState({ [`${kind}Permission`]: "undetermined", permissionResponse });
    expect(await subject.permissions.getPermission(kind)).toBe("undetermined");
    expect(await subject.permissions.requestPermission(kind)).toBe(permissionResponse);
    expect(await subject.permissions.getPermission(kind)).toBe(permissionResponse);
  });
});

test("limited library access is not reported as granted", async ({ subject: { controls, permissions } }) => {
  controls.setState({ photoLibraryPermission: "limited" });
  expect(await permissions.getPermission("photoLibrary")).toBe("limited");
});

test("a choice in the limited library picker reaches a subscriber", async ({ subject: { controls, permissions } }) => {
  controls.setState({ photoLibraryPermission: "limited" });
  const listener = vi.fn();
  permissions.subscribeToLimitedLibrary(listener);
  await permissions.openLimitedLibraryPicker();
  await vi.waitFor(() => expect(listener).toHaveBeenCalledOnce());
});
