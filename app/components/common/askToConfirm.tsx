import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { present } from "./layers";
import { Sheet } from "./Sheet";

interface Question {
  title: string;
  message: string;
  /** Names what will happen: "Discard changes". */
  action: string;
  cancel?: string;
  tone?: "danger" | "accent";
}

/** For what cannot be undone. Anything else should just happen, and offer undo. */
export async function askToConfirm({
  title,
  message,
  action,
  cancel = "Cancel",
  tone = "danger",
}: Question): Promise<boolean> {
  const answer = await present<true>((done) => (
    <Sheet
      title={title}
      onClose={() => done(null)}
      footer={
        <>
          <ActionButton label={cancel} size="medium" grow onPress={() => done(null)} />
          <ActionButton
            label={action}
            size="medium"
            weight="filled"
            tone={tone}
            grow
            onPress={() => done(true)}
          />
        </>
      }
    >
      <AppText tone="muted">{message}</AppText>
    </Sheet>
  ));
  return answer === true;
}
