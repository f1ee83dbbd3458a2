#!/usr/bin/env node
import { Command } from 'commander';
import { runAfterRestore, runBackup, runRestore } from './commands/backup.ts';
import { runDemo } from './commands/demo.ts';
import { runMoveToPostgres } from './commands/move-to-postgres.ts';
import { runRestoreAccess } from './commands/restore-access.ts';
import { runStart } from './commands/start.ts';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST           where to listen (4000, 127.0.0.1)
  PUBLIC_URL           the address that invitations and desk links give
  DATA_DIR             the SQLite database and uploaded files (data)
  DATABASE_URL         use this PostgreSQL database instead of SQLite
  ADMIN_EMAIL          the first super admin, while there is no admin
  SMTP_URL, MAIL_FROM  how to send sign-in codes; without them codes are printed
  TIME_ZONE            overrides the company's stored time zone
  RATE_LIMIT           requests a minute for each caller (1200)
  TRUST_PROXY          addresses of reverse proxies whose X-Forwarded-For is believed
  WEB_DIR, DESK_DIR    serve the web app, or the desk, from this folder`;

const program = new Command('retail-quotation-admin')
  .description('The server of Retail Quotation Admin, with its web app')
  .addHelpText('afterAll', SETTINGS_HELP);

program.command('start').description("run the server on the company's data").action(runStart);
program.command('demo').description('run it in memory, with a sample company').action(runDemo);
program
  .command('backup')
  .argument('<folder>')
  .description('copy the SQLite database and the files; the server may be running')
  .action(runBackup);
program
  .command('restore')
  .argument('<folder>')
  .description('copy a backup into a DATA_DIR that has no database')
  .action(runRestore);
program
  .command('after-restore')
  .description('make a database safe to use after pg_restore, or after a restore by other means')
  .action(runAfterRestore);
program
  .command('move-to-postgres')
  .description('move the SQLite database into the empty one at DATABASE_URL')
  .action(runMoveToPostgres);
program
  .command('restore-access')
  .argument('<email>')
  .description('make this e-mail an active super admin, and lift its sign-in limits')
  .action(runRestoreAccess);

program.parseAsync().catch((error: Error & { code?: string }) => {
  console.error(error.message || error.code);
  process.exit(1);
});
