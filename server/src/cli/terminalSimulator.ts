import { Command, Option } from "commander";
import { BEHAVIOURS } from "../infrastructure/terminal/simulatedTerminal";
import { startTerminalSimulator } from "../infrastructure/terminal/simulator";
import { closeWhenStopped } from "./closeWhenStopped";

export const terminalSimulatorCommand = (): Command =>
  new Command("terminal-simulator")
    .description("run a pretend card terminal, which moves no money")
    .option("--port <port>", "the port to listen on", (text) => Number(text), 4100)
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .addOption(
      new Option("--behaviour <name>", "what it does with each card")
        .choices(BEHAVIOURS)
        .default("approve"),
    )
    .action(async (options: Parameters<typeof startTerminalSimulator>[0]) => {
      const { url, close } = await startTerminalSimulator(options);
      closeWhenStopped(close);
      console.log(`The terminal simulator is at ${url}`);
      console.log("Add it under Manage, in Card terminals. It serves trial venues only.");
    });
