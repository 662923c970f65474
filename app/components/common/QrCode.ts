import { deferred } from "./deferred";

/** The encoder and the SVG renderer stay out of the till's first load. */
export const QrCode = deferred(async () => (await import("./QrPlate")).QrPlate);
