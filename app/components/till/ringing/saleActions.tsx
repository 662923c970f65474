import { saleTitle } from "@tillhouse/core/bills/titles";
import { withDraft } from "@tillhouse/core/drafts/pad";
import { tableName } from "@tillhouse/core/venue/tables";
import { saleFinished } from "@/components/access/autoLock";
import { orToast } from "@/components/common/attempt";
import { present } from "@/components/common/layers";
import { dispatch } from "@/sync/commands";
import { readBooks } from "@/sync/copy";
import { draftOf, editDraft, sendUnsent } from "../pad/sending";
import { editPad } from "../pad/store";
import { showSale, showTable, startTab } from "../pad/switching";
import { readActiveBillId, readSale, type Sale } from "../pad/useSale";
import { TabPicker, type TabChoice } from "../tables/TabPicker";
import { selectLine } from "./selection";

/** Resolves to what to tell staff, once the round is safely stored. */
export async function sendRound(): Promise<string | null> {
  const sale = readSale();
  if (!sale || sale.unsentQty === 0) return null;
  await sendUnsent(sale.billId);
  selectLine(null);
  const note = `Sent ${sale.unsentQty} for ${saleTitle(sale.bill)}`;
  saleFinished(note);
  return note;
}

export function showChoice(choice: TabChoice): void {
  if ("billId" in choice) showSale(choice.billId);
  else if ("table" in choice) showTable(choice.table, choice.guests);
  else startTab(choice);
}

/** Goes to another tab, leaving this sale as it is. */
export async function pickTab(title: string, namesOnly = false): Promise<void> {
  const choice = await present<TabChoice>((done) => (
    <TabPicker title={title} action="Open tab" namesOnly={namesOnly} onDone={done} />
  ));
  if (choice) showChoice(choice);
}

/** A counter sale that is already a bill takes its payments and discounts with it. */
async function convertBill(billId: string, choice: TabChoice): Promise<void> {
  const books = readBooks();
  const seatedId = "table" in choice ? books.openTabAt(choice.table.id)?.id : undefined;
  const chosenId = "billId" in choice ? choice.billId : seatedId;
  if (chosenId && books.bill(chosenId)) {
    await dispatch({ type: "mergeBill", billId, intoBillId: chosenId });
  } else {
    const { name, tableId, guests } =
      "billId" in choice
        ? draftOf(choice.billId).opening
        : "table" in choice
          ? { ...choice, name: tableName(choice.table.label), tableId: choice.table.id }
          : { ...choice, tableId: null };
    await dispatch({ type: "editBill", billId, details: { name, tableId, guests }, asTab: true });
  }
  showSale(billId);
}

function moveUnsent({ draft: from }: Sale, choice: TabChoice): void {
  showChoice(choice);
  if (!from || from.lines.length === 0) return;
  const to = draftOf(readActiveBillId());
  const filled = { ...to, lines: [...to.lines, ...from.lines], takeaway: from.takeaway };
  editPad((pad) => withDraft(withDraft(pad, filled), { ...from, lines: [], takeaway: false }));
}

/** Turns the counter sale into a tab. Naming a new one sends it too, as its button says. */
export const putOnTab = orToast(async () => {
  const sending = readSale()?.unsentQty ?? 0;
  const choice = await present<TabChoice>((done) => (
    <TabPicker
      title="Tab or table"
      action={sending > 0 ? `Open tab and send ${sending}` : "Open tab"}
      onDone={done}
    />
  ));
  const sale = readSale();
  if (!choice || !sale) return;
  if (sale.stored) await convertBill(sale.billId, choice);
  else moveUnsent(sale, choice);
  if ("name" in choice) await sendRound();
});

export const setService = orToast(async (percent: number) => {
  const billId = readActiveBillId();
  if (readSale(billId)?.stored) await dispatch({ type: "setService", billId, percent });
  else editDraft(billId, ({ opening }) => ({ opening: { ...opening, servicePercent: percent } }));
});

export const act = orToast(dispatch);
