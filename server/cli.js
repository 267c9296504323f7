#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { buildApp } from './app.js';
import { readConfig } from './config.js';

program.name('foyer');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const config = readConfig(process.env);
    const app = await buildApp(config);
    closeWithGrace(() => app.close());
    await app.listen({ port: config.port, host: config.host });
    app.services.print(`Foyer is at ${config.publicUrl}`);
  });

await program.parseAsync();
