#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { backup } from './commands/backup.js';
import { feature } from './commands/feature.js';
import { ban, trust, unpublish } from './commands/moderate.js';
import { restore } from './commands/restore.js';
import { demo, serve } from './commands/serve.js';
import { SETTINGS } from './settings.js';

const { version, description } = createRequire(import.meta.url)(
  '../package.json',
);
const settings = Object.entries(SETTINGS).map(
  ([name, { help }]) => `  ${name.padEnd(26)}${help}`,
);

program
  .name('foyer')
  .description(description)
  .version(version)
  .addHelpText(
    'after',
    `\nSettings, from the environment (none is required):\n${settings.join('\n')}`,
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .action(serve);

program
  .command('demo')
  .description('serve sample events from memory, and accept any sign-in code')
  .action(demo);

program
  .command('backup <folder>')
  .description('copy the database and the pictures, also while serving')
  .action(backup);

program
  .command('restore <folder>')
  .description('put a backup in place, with the server stopped')
  .action(restore);

program
  .command('feature [eventId]')
  .description('list the events that ask to be featured, or feature one')
  .option('--remove', 'stop featuring it')
  .action(feature);

program
  .command('trust <address>')
  .description("lift an account's daily limits on mail and on publishing")
  .option('--remove', 'put them back')
  .action(trust);

program
  .command('unpublish <event>')
  .description("take down an event, by id or link, or all of an address's")
  .action(unpublish);

program
  .command('ban <address>')
  .description('sign an account out for good, and take down its events')
  .option('--remove', 'let it sign in again')
  .action(ban);

await program.parseAsync().catch(error => program.error(error.message));
