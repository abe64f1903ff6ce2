import { createFakePermissions } from "@/dev/fakes/fake-permissions";
import { phone } from "./phone";

const RESPONSES = {
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
  granted: { status: "granted", granted: true, canAskAgain: true },
  limited: { status: "granted", granted: true, canAskAgain: true, accessPrivileges: "limited" },
  denied: { status: "denied", granted: false, canAskAgain: false },
};

export function createPermissionMethods(kind) {
  return {
    getPermission: async () => RESPONSES[await createFakePermissions(phone.controls).getPermission(kind)],
    requestPermission: async () => RESPONSES[await createFakePermissions(phone.controls).requestPermission(kind)],
  };
}
