import { parseArgs } from 'node:util';
import { LANGUAGES } from '@hitohi/core/enums';
import { StartupProblem } from '@hitohi/server/startupProblem';
import * as v from 'valibot';

const USAGE = `Usage: npm run dev -- [--port 4100] [--sample en] [--suffix NAME] [--reset]
  --port    The port of the one address.
  --sample  The language of the sample data: en or ja. Each has its own database.
  --suffix  Use the database hitohi_dev_NAME, so that several can run. Letters, digits and _ only.
  --reset   Drop that database, and begin again from the sample data.`;

const FLAG = { type: 'boolean', default: false } as const;

const Options = v.object({
  port: v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1), v.maxValue(65_535)),
  sample: v.picklist(LANGUAGES),
  suffix: v.optional(v.pipe(v.string(), v.regex(/^\w{1,40}$/))),
  reset: v.boolean(),
  fake: v.boolean(),
  phone: v.boolean(),
});
export type Options = v.InferOutput<typeof Options>;

export function readOptions(): Options {
  try {
    const { values } = parseArgs({
      options: {
        port: { type: 'string', default: '4100' },
        sample: { type: 'string', default: 'en' },
        suffix: { type: 'string' },
        reset: FLAG,
        fake: FLAG,
        phone: FLAG,
      },
    });
    return v.parse(Options, values);
  } catch {
    throw new StartupProblem(USAGE);
  }
}
