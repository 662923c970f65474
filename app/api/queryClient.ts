import { QueryClient } from "@tanstack/react-query";

// The browser's idea of "online" says nothing of a server on the venue's own network, and a
// failure is shown at once, with a way to try again.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", retry: false } },
});
