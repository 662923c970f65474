/** A QR code as a data URL. SVG is far quicker to make than PNG, and prints sharp at any size. */
export async function qrImage(text: string): Promise<string> {
  const { default: qrCodes } = await import("qrcode");
  const svg = await qrCodes.toString(text, { type: "svg" });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
