import { registerRootComponent } from "expo";
// metro.config.js swaps this for the guest app when TILLHOUSE_APP=guest.
import { App } from "./StaffApp";

registerRootComponent(App);
