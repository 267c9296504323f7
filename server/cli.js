#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { DEMO_TICKETS_PATH } from '../rules/demo.js';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { buildDemo } from './demo/demo.js';

async function listen(app) {
  const { config, print } = app.services;
  closeWithGrace(() => app.close());
  await app
    .listen({ port: config.port, host: config.host })
    .catch(async error => {
      await app.close();
      program.error(
        `Foyer cannot listen (${error.message}). Set another PORT or HOST.`,
      );
    });
  print(`Foyer is at ${config.publicUrl}`);
}

program.name('foyer');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => listen(await buildApp(readConfig(process.env))));

program
  .command('demo')
  .description('serve sample events from memory, and accept any sign-in code')
  .action(async () => {
    const app = await buildDemo(process.env);
    await listen(app);
    const { config, print } = app.services;
    print(`Sample tickets are at ${config.publicUrl}${DEMO_TICKETS_PATH}`);
    print('This is a demo: any code signs in, and nothing is kept.');
  });

await program.parseAsync();
