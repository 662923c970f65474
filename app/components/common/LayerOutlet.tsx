import { Fragment, use, type ReactElement } from "react";
import { frontLayer, LayerContext, useLayers } from "./layers";
import { ToastBar } from "./ToastBar";

/** Draws the toast and presented sheets. There is one at the app's root and one in each sheet. */
export function LayerOutlet(): ReactElement {
  const layer = use(LayerContext);
  const presented = useLayers((layers) => layers.presented);
  const inFront = useLayers((layers) => frontLayer(layers) === layer);
  return (
    <>
      {inFront && <ToastBar />}
      {presented.map(
        (each) => each.layer === layer && <Fragment key={each.key}>{each.node}</Fragment>,
      )}
    </>
  );
}
