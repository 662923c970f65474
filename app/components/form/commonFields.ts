import { shortDayName, WEEK } from "@tillhouse/core/time/weekdays";
import type { Choice } from "@/components/common/choices";
import type { SearchChoice } from "./fields";

export const EMAIL_INPUT = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
export const NEW_PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "new-password",
} as const;
/** A saved password, PIN or key is never shown, so its field starts empty. */
export const KEEP_SECRET_HINT = "Leave empty to keep it.";

export const PIN_INPUT = { inputMode: "numeric", maxLength: 4 } as const;

export const DAY_CHOICES: Choice<number>[] = WEEK.map((day) => ({
  value: day,
  label: shortDayName(day),
}));

/** Currencies of a hundred minor units, since amounts are kept in hundredths. */
export const CURRENCY_CHOICES: Choice<string>[] = Object.entries({
  GBP: "Pound (£)",
  EUR: "Euro (€)",
  USD: "US dollar",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  CHF: "Swiss franc",
  DKK: "Danish krone",
  NOK: "Norwegian krone",
  SEK: "Swedish krona",
  PLN: "Polish złoty",
  ZAR: "South African rand",
}).map(([value, label]) => ({ value, label }));

export function timeZoneChoices(current: string): SearchChoice[] {
  // Hermes cannot list its zones, so a phone offers its own and the usual ones.
  const known = Intl.supportedValuesOf?.("timeZone") ?? [
    deviceTimeZone(),
    "Europe/London",
    "Europe/Dublin",
  ];
  return [...new Set([current, ...known])].map((zone) => {
    const places = zone.replaceAll("_", " ").split("/");
    return { value: zone, label: places.pop() ?? zone, detail: places.join(", ") };
  });
}

/** A machine left on UTC is most likely in Britain, where UTC would be an hour out all summer. */
export function deviceTimeZone(): string {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return /UTC|GMT/.test(zone) ? "Europe/London" : zone;
}

export const ADDRESS_INPUT = {
  inputMode: "url",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
