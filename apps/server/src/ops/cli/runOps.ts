import { Command, CommanderError } from 'commander';
import { callServer, OpsError } from './client';
import type { Desk } from './desk';
import { addMoneyCommands } from './moneyCommands';
import { printable } from './output';
import { addProviderCommands } from './providerCommands';
import { addReportCommands } from './reportCommands';

/** Runs one operations command and gives its exit code. */
export async function runOps(
  args: string[],
  environment: Record<string, string | undefined> = process.env,
  terminal: Pick<Console, 'log' | 'error'> = console,
) {
  const program = new Command('cotiza ops')
    .description(
      "Operates a running Cotiza server. The key is read from OPS_API_KEY, and defaults to the demo's. Times are Dominican.",
    )
    .option(
      '--url <address>',
      "the server's address, also read from OPS_URL",
      environment.OPS_URL || `http://127.0.0.1:${environment.PORT || 3000}`,
    )
    .configureOutput({
      writeOut: text => terminal.log(text.trimEnd()),
      writeErr: text => terminal.error(text.trimEnd()),
    })
    .exitOverride();
  const key = environment.OPS_API_KEY || 'demo-ops';
  const desk: Desk = {
    call: (route, body) =>
      callServer(
        { url: program.opts<{ url: string }>().url, key },
        route,
        body,
      ),
    print: text => terminal.log(text),
  };
  for (const add of [addMoneyCommands, addReportCommands, addProviderCommands])
    add(program, desk);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof OpsError)) throw error;
    terminal.error(`error: ${printable(error.message)}`);
    return 1;
  }
}
