import { Command } from 'commander';
import { addModerationCommands } from './cli/moderation.ts';
import { readConfig } from './common/config.ts';
import { StartupError } from './db/startup-error.ts';

const program = new Command('home-dinner-sharing');
program.command('start', { isDefault: true }).action(async () => {
  const { startServer } = await import('./start.ts');
  const server = await startServer(readConfig(process.env));
  console.log(`Home Dinner Sharing is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
});
addModerationCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
