import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { TextField } from "@/components/common/TextField";
import { FormPanel } from "@/components/form/FormPanel";
import { useAttempt } from "@/hooks/useAttempt";
import { confirmPassword } from "@/sync/session";

/** Stands in for an owner's settings until the password is given: a PIN alone is easily overseen. */
export function PasswordGate(): ReactElement {
  const [password, setPassword] = useState("");
  const { busy, problem, run } = useAttempt();
  const confirm = (): void => {
    if (password) run(() => confirmPassword(password));
  };
  return (
    <FormPanel
      title="Confirm it’s you"
      subtitle="An owner’s settings need the password as well as the PIN."
      icon="key-outline"
      buttons={
        <ActionButton
          label="Continue"
          weight="filled"
          size="medium"
          busy={busy}
          onPress={confirm}
        />
      }
    >
      <TextField
        label="Password"
        value={password}
        onChange={setPassword}
        error={problem}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        onSubmitEditing={confirm}
      />
    </FormPanel>
  );
}
