import { may } from "@tillhouse/core/access/roles";
import { approvalNeeded } from "@tillhouse/core/commands/approval";
import type { Session } from "./sessions";

interface Asking {
  session: Session;
  approvedBy: string | null;
}

/** The manager whose PIN came with the call or, failing that, the one who is making it. */
export const approverOf = ({ session, approvedBy }: Asking): string | null =>
  approvedBy ?? (may(session.access, "approve") ? session.actingStaffId : null);

export function needApprover(call: Asking): string {
  const managerId = approverOf(call);
  if (!managerId) throw approvalNeeded();
  return managerId;
}
