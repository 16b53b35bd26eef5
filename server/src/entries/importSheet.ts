import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import {
  type ImportProgress,
  type ImportReport,
  SHEET_KINDS,
  type SheetKind,
} from '@hitohi/core/contract/console/sheets';
import { MAX_SHEET_ROWS, objectToFileSize } from '@hitohi/core/rules/sheetLimits';
import { runCommand } from '../command';
import { reportUnreadable } from '../console/sheets/importing/report';
import { importOnThread } from '../console/sheets/thread';
import { COMMAND_LINE } from '../console/unit';
import { errorCodeOf } from '../db/errors';
import { migrate } from '../db/migrate';
import { Refusal, refuseInput } from '../refusal';
import { readDatabaseUrl } from '../settings';
import { StartupProblem } from '../startupProblem';

const DRY_RUN = '--dry-run';
const USAGE = `Usage: npm run import -- ${SHEET_KINDS.join('|')} FILE [${DRY_RUN}]`;

async function readWithinLimit(path: string): Promise<Buffer> {
  const explain = (error: unknown): never => {
    throw new StartupProblem(`Cannot read ${path} (${errorCodeOf(error)}).`);
  };
  refuseInput(objectToFileSize((await stat(path).catch(explain)).size));
  return readFile(path).catch(explain);
}

function showProgress(progress: ImportProgress | null): void {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  if (progress) process.stderr.write(`${progress.stage} ${progress.done}/${progress.total}\r`);
}

async function importFile(kind: SheetKind, path: string, save: boolean): Promise<ImportReport> {
  const bytes = await readWithinLimit(path);
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  return importOnThread(
    { databaseUrl, actor: COMMAND_LINE, language: 'en', now: new Date() },
    { kind, fileName: basename(path), bytes, save, listed: { rows: 0, errors: MAX_SHEET_ROWS } },
    { onProgress: showProgress },
  ).finally(() => showProgress(null));
}

function print({
  added,
  changed,
  unchanged,
  errors,
  ignoredColumns,
  ignoredSheets,
}: ImportReport): void {
  if (ignoredSheets.length > 0) console.error(`Sheets not read: ${ignoredSheets.join(', ')}`);
  const result = {
    added: added.count,
    changed: changed.count,
    unchanged: unchanged.count,
    errors: errors.first.map(({ row, column, cell, message }) => ({
      row,
      column,
      message: cell ? `“${cell}”: ${message}` : message,
    })),
    ...(ignoredColumns.length > 0 && { ignoredColumns }),
  };
  console.log(JSON.stringify(result));
}

await runCommand(async () => {
  const given = process.argv.slice(2);
  const [named, file, ...rest] = given.filter((word) => word !== DRY_RUN);
  const kind = SHEET_KINDS.find((known) => known === named);
  if (!kind || !file || rest.length > 0) throw new StartupProblem(USAGE);

  // npm runs a script from the project's root, and keeps a `--dry-run` that has no `--` before it.
  const { INIT_CWD = '', npm_config_dry_run } = process.env;
  const isDryRun = given.includes(DRY_RUN) || npm_config_dry_run === 'true';
  const report = await importFile(kind, resolve(INIT_CWD, file), !isDryRun).catch(
    (error: unknown) => {
      if (error instanceof Refusal) return reportUnreadable(error.message);
      throw error;
    },
  );
  print(report);
  if (report.errors.count > 0) process.exitCode = 1;
});
