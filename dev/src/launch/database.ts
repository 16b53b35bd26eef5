import { connect } from '@hitohi/server/db/connection';
import { errorCodeOf, withoutParameters } from '@hitohi/server/db/errors';
import { migrate } from '@hitohi/server/db/migrate';
import { trustingLoopback } from '@hitohi/server/settings';
import { StartupProblem } from '@hitohi/server/startupProblem';
import { compact } from 'es-toolkit';
import { createConnection } from 'mysql2/promise';
import { writeSampleData } from '../sample/database';
import type { Options } from './options';

type Which = Pick<Options, 'sample' | 'suffix' | 'reset'>;

function databaseNameOf({ sample, suffix }: Which): string {
  return compact(['hitohi_dev', suffix, sample !== 'en' && sample]).join('_');
}

const SET_ADDRESS = 'set DATABASE_URL to mysql://user:password@host:3306';

/** Only the server is taken from `DATABASE_URL`. A database that it names is never touched. */
function urlOf(database: string): string {
  const given = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306';
  if (!given.startsWith('mysql://') || !URL.canParse(given)) {
    throw new StartupProblem(`The MySQL server's address cannot be read: ${SET_ADDRESS}.`);
  }
  return trustingLoopback(Object.assign(new URL(given), { pathname: `/${database}` }).href);
}

export function databaseUrlOf(options: Which): string {
  return urlOf(databaseNameOf(options));
}

async function create(name: string, reset: boolean): Promise<void> {
  const { href, host, username } = new URL(urlOf(''));
  try {
    const connection = await createConnection(href);
    if (reset) await connection.query('DROP DATABASE IF EXISTS ??', [name]);
    await connection.query('CREATE DATABASE IF NOT EXISTS ??', [name]);
    await connection.end();
  } catch (error) {
    const code = errorCodeOf(error);
    if (code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED') {
      throw new StartupProblem(
        `MySQL at ${host} wants TLS: add ?ssl={"verifyIdentity":true} to DATABASE_URL.`,
      );
    }
    throw new StartupProblem(
      code?.startsWith('ER_')
        ? `MySQL at ${host} does not let ${username} create ${name} (${code}): ${SET_ADDRESS} with a user who may.`
        : `No MySQL server answers at ${host}: start one, or ${SET_ADDRESS}.`,
    );
  }
}

/** Makes the development database if need be, and brings its schema and sample data up to date. */
export async function prepareDatabase(options: Which): Promise<void> {
  const name = databaseNameOf(options);
  await create(name, options.reset);
  const db = connect(urlOf(name));
  try {
    await migrate(urlOf(name));
    await writeSampleData(db, new Date(), options.sample);
  } catch (error) {
    if (error instanceof StartupProblem) throw error;
    throw new StartupProblem(
      `${name} could not be brought up to date (${String(withoutParameters(error))}): begin it again with \`npm run dev -- --reset\`.`,
    );
  } finally {
    await db.$client.end();
  }
}
