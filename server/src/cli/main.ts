#!/usr/bin/env node
import { Command } from "commander";
import { description, version } from "../../../package.json";
import { backupCommand, restoreCommand } from "./backups";
import { resetPasswordCommand } from "./resetPassword";
import { serveCommand } from "./serve";
import { terminalSimulatorCommand } from "./terminalSimulator";

const COMMANDS = [backupCommand, restoreCommand, resetPasswordCommand, terminalSimulatorCommand];

const SETTINGS = `
Settings, from the environment:
  PORT           the port to listen on (4000)
  HOST           the address to listen on (127.0.0.1, this machine only)
  DATA_DIR       where the database and backups are kept (~/.tillhouse)
  DATABASE_URL   a postgres:// address, to use PostgreSQL in place of SQLite
  SETUP_CODE     what creating a venue asks for (generated, and printed at start)
  PUBLIC_URL     the address that other devices open
  TRUST_PROXY    true behind a proxy on this machine, or the proxies' addresses
  LOCAL_DEVICES  which venues may reach this network's printers and terminals:
                 first-venue (the default), all or none`;

const program = new Command("tillhouse")
  .description(description)
  .version(version)
  .addHelpText("after", SETTINGS)
  .addCommand(serveCommand());
for (const command of COMMANDS) program.addCommand(command());

try {
  // Not commander's default command, which would take a mistyped name for an argument to serve.
  const args = process.argv.slice(2);
  await program.parseAsync(args.length > 0 ? args : ["serve"], { from: "user" });
} catch (error) {
  // A failed connection to several addresses has a code but no message.
  const { message, code } = error as NodeJS.ErrnoException;
  program.error(`error: ${message || code}`);
}
