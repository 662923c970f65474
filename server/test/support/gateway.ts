import type { SimulatorChoice } from "../../src/infrastructure/gateway/simulator";
import type { TestServer } from "./server";

/** Presses a button on the simulator's page. */
export const answerSimulator = (server: TestServer, payUrl: string, choice: SimulatorChoice) =>
  server.app.http.inject({
    method: "POST",
    url: payUrl,
    payload: `choice=${choice}`,
    headers: { "content-type": "application/x-www-form-urlencoded" },
  });
