import { may, type Permission } from "@tillhouse/core/access/roles";
import { useSession } from "@/sync/session";

/** Goes by what the device may do now, which after a PIN can be less than its user's role. */
export function useMay(permission: Permission): boolean {
  const { access } = useSession();
  return access !== null && may(access, permission);
}
