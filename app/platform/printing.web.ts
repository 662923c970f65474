let frame: HTMLIFrameElement | undefined;

/**
 * In a browser expo-print prints the whole app, so the page goes in a hidden frame. The frame stays
 * until the next print, since some browsers return from `print()` while their dialog still needs it.
 */
export function printPage(html: string): Promise<void> {
  frame?.remove();
  const sheet = (frame = document.createElement("iframe"));
  sheet.title = "Printout";
  sheet.tabIndex = -1;
  sheet.setAttribute("aria-hidden", "true");
  sheet.style.cssText = "position:fixed;width:0;height:0;border:0";
  sheet.srcdoc = html;
  return new Promise((resolve) => {
    sheet.addEventListener("load", () => {
      sheet.contentWindow?.print();
      resolve();
    });
    document.body.append(sheet);
  });
}
