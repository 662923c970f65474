/** Epoch milliseconds. Everything on the server tells the time by one of these, so tests can move it. */
export type Clock = () => number;
