import { present } from "@/components/common/layers";
import { ApprovalSheet, type ApprovalRequest, type Approved } from "./ApprovalSheet";

/** Resolves to `null` if the sheet is closed without a manager's PIN. */
export const askApproval = (request: ApprovalRequest): Promise<Approved | null> =>
  present<Approved>((done) => <ApprovalSheet {...request} onDone={done} />);
