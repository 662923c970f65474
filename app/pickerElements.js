// The picker imports the whole of react-native-web for this one function. metro.config.js gives it
// this file instead, which keeps every component that the app does not use out of the first load.
export { unstable_createElement } from "react-native-web";
