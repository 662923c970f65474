import type { OrderMode } from "@tillhouse/core/guest/types";
import { LIMITS } from "@tillhouse/core/limits";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import type { FieldProps } from "@/components/common/FieldFrame";
import { SwitchField } from "@/components/common/SwitchField";
import { TextField } from "@/components/common/TextField";
import { useAttempt } from "@/hooks/useAttempt";
import { locate } from "../browser";
import { useVisit } from "../visit";

interface CustomerFieldsProps {
  mode: OrderMode;
  radiusKm: number;
  errors: Record<string, string>;
}

export function CustomerFields({ mode, radiusKm, errors }: CustomerFieldsProps): ReactElement {
  const visit = useVisit();
  const locating = useAttempt();
  const isDelivery = mode === "delivery";
  const bind = (
    name: "name" | "phone" | "address" | "location",
  ): Omit<FieldProps<string>, "label"> => ({
    value: visit[name],
    onChange: (value) => useVisit.setState({ [name]: value }),
    error: errors[name],
  });
  const shareLocation = (): void =>
    locating.run(async () => {
      const { latitude, longitude } = await locate();
      useVisit.setState({ location: `${latitude.toFixed(5)}, ${longitude.toFixed(5)}` });
    });

  return (
    <>
      {mode !== "table_qr" && (
        <TextField label="Your name" autoComplete="name" maxLength={60} {...bind("name")} />
      )}
      <TextField
        label={isDelivery ? "Phone number" : "Phone number (optional)"}
        hint={isDelivery ? "In case we cannot find you." : "Give it to collect points and stamps."}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        {...bind("phone")}
      />
      {isDelivery && (
        <>
          <SwitchField
            label="Collect points and stamps on this number"
            value={visit.loyalty}
            onChange={(loyalty) => useVisit.setState({ loyalty })}
          />
          <TextField
            label="Delivery address"
            autoComplete="street-address"
            multiline
            maxLength={LIMITS.noteLength}
            {...bind("address")}
          />
          <TextField
            label="Its coordinates"
            hint={`We deliver within ${radiusKm} km. Share your location, or paste them from a map.`}
            placeholder="51.4545, -2.5879"
            {...bind("location")}
            error={errors.location ?? (visit.location ? undefined : locating.problem)}
          />
          <ActionButton
            label="Use my location"
            icon="location-outline"
            busy={locating.busy}
            onPress={shareLocation}
          />
        </>
      )}
    </>
  );
}
