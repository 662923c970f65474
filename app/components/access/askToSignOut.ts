import { askToConfirm } from "@/components/common/askToConfirm";
import { showFailure } from "@/components/common/toast";
import { signOut } from "@/sync/session";

export async function askToSignOut(): Promise<void> {
  const sure = await askToConfirm({
    title: "Sign this device out?",
    message: "It takes no sales until someone signs it in again with an email and a password.",
    action: "Sign out",
  });
  if (sure) await signOut().catch(showFailure);
}
