import { startTerminalSimulator } from "../server/src/infrastructure/terminal/simulator";
import { startMailServer, startPrinter } from "../server/test/support/equipment";
import { field } from "./support/controls";
import { expectAccessible, screenshots } from "./support/looks";
import { expect, test } from "./support/test";

test.use({ venueSettings: { trial: true } });

test("an owner sets up and tests a terminal, a printer and email", async ({ till, guard }) => {
  const [simulator, printer, mail] = await Promise.all([
    startTerminalSimulator(),
    startPrinter(),
    startMailServer(),
  ]);
  const press = (name: string | RegExp) => till.getByRole("button", { name }).click();
  const fill = (label: string, text: string) => field(till, label).fill(text);
  guard.allow(/status of 422/);

  await till.goto("/manage/terminals");
  await expect(till.getByText("Every device uses a standalone machine")).toBeVisible();
  await press("New terminal");
  await fill("Name", "Bar terminal");
  await fill("Address", "the bar");
  await till.getByText(/this device\)/).click();
  await press(/^Save/);
  await expect(till.getByText(/Give an address such as/)).toBeVisible();
  await fill("Address", simulator.url);
  await press(/^Save/);
  await press(/Bar terminal.*1 device/);
  await press("Test saved settings");
  await expect(till.getByText("Bar terminal answered, and is ready.")).toBeVisible();
  await expectAccessible(till);
  await screenshots(till, "terminals");

  await till.goto("/manage/printers");
  await press("New printer");
  await fill("Name", "Bar printer");
  await fill("IP address", printer.host);
  await fill("Port", String(printer.port));
  await press(/^Save/);
  await press(/Bar printer.*No device/);
  await press("Print a test page");
  await expect.poll(() => printer.jobs.join()).toContain("Bar printer works.");
  await printer.switchOff();
  await press("Print a test page");
  await expect(till.getByText(/The printer could not be reached/)).toBeVisible();
  await screenshots(till, "printers");

  await till.goto("/manage/email");
  await fill("Send from", mail.settings.from);
  await fill("Host", mail.settings.host);
  await fill("Port", String(mail.settings.port));
  await till.getByLabel("Security").selectOption({ label: "None (only on your own network)" });
  await fill("User name", mail.settings.username);
  await fill("Password", mail.settings.password);
  await press(/^Save/);
  await press("Send a test email");
  await expect(till.getByText(`A test email was sent to ${mail.settings.from}.`)).toBeVisible();
  await expect(field(till, "Password")).toHaveValue("");
  expect(mail.letters).toHaveLength(1);
  await expectAccessible(till);
  await screenshots(till, "email");

  await Promise.all([simulator.close(), mail.close()]);
});
