import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { StartupProblem } from './startupProblem';

type Environment = Record<string, string | undefined>;
type Text = v.GenericSchema<string>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

/** MySQL 8.4 takes a password only over TLS or under its own key, which is safe to ask for on loopback. */
export function trustingLoopback(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (isLoopback(databaseUrl)) url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url.href;
}

function address(schemes: string[], advice: string, isRight = (url: URL) => url.host !== ''): Text {
  const isUsable = (url: URL): boolean => schemes.includes(url.protocol) && isRight(url);
  return v.pipe(
    v.string(),
    v.check((text) => URL.canParse(text) && isUsable(new URL(text)), `must be ${advice}`),
  );
}

const WEB = ['http:', 'https:'];
const hasNoLogin = (url: URL): boolean => url.username === '' && url.password === '';
const secret = v.pipe(v.string(), v.minLength(32, 'must be 32 characters or more'));

const DatabaseEnvironment = v.object({
  DATABASE_URL: v.pipe(
    address(['mysql:'], 'like mysql://user:password@host:3306/database', (url) =>
      /^\/[^/]+$/.test(url.pathname),
    ),
    v.transform(trustingLoopback),
  ),
});

const ServerEnvironment = v.pipe(
  v.object({
    ...DatabaseEnvironment.entries,
    SMTP_URL: address(
      ['smtp:', 'smtps:'],
      'like smtps://user:password@host:465, with TLS left on unless the host is loopback',
      (url) =>
        url.host !== '' &&
        (isLoopback(url.href) || !/(require|ignore|opportunistic)TLS/.test(url.search)),
    ),
    MAIL_FROM: v.pipe(
      v.string(),
      v.regex(
        /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
        'must be like Name <jobs@example.jp>',
      ),
    ),
    AUTH_SECRET: secret,
    PUBLIC_URL: address(
      WEB,
      'like https://jobs.example.jp, with no path, and https unless the host is loopback',
      (url) => url.href === `${url.origin}/` && (url.protocol === 'https:' || isLoopback(url.href)),
    ),
    AGENCY_NAME: v.string(),
    AGENCY_PHONE: v.pipe(
      v.string(),
      v.normalize('NFKC'),
      v.regex(/^\+?([ ().-]*\d){6,15}$/, 'must be a phone number, like 03-1234-5678'),
    ),
    REGISTRATION_URL: address(WEB, 'like https://example.jp/register'),
    TRUST_PROXY: v.optional(
      v.pipe(
        v.string(),
        v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
        v.everyItem(
          (proxy) =>
            NAMED_RANGES.includes(proxy) ||
            (/[.:]/.test(proxy) && (ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy))),
          "must list the proxies' addresses or ranges, like 127.0.0.1 or 10.0.0.0/24",
        ),
      ),
      '',
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(
      v.pipe(
        v.string(),
        v.check((text) => /^\d+$/.test(text) && Number(text) < 2 ** 16, 'must be from 0 to 65535'),
      ),
      '3000',
    ),
    PUSH_RELAY_URL: v.optional(address(WEB, 'like http://127.0.0.1:8088', hasNoLogin)),
    HITOHI_APP_ID: v.optional(v.string(), 'jp.hitohi.app'),
    SMS_GATEWAY_URL: v.optional(
      address(
        WEB,
        'like http://127.0.0.1:13013/cgi-bin/sendsms?username=…&password=…&from=…',
        hasNoLogin,
      ),
    ),
    METRICS_TOKEN: v.optional(secret),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
  }),
  v.forward(
    v.check(
      (given) => given.TRUST_PROXY.length > 0 || isLoopback(given.PUBLIC_URL),
      "is not set. Give your proxy's address, or everyone behind it shares one rate limit",
    ),
    ['TRUST_PROXY'],
  ),
  v.transform((given) => ({
    databaseUrl: given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    authSecret: given.AUTH_SECRET,
    /** An origin, with no slash at its end. */
    publicUrl: new URL(given.PUBLIC_URL).origin,
    agency: {
      name: given.AGENCY_NAME,
      phone: given.AGENCY_PHONE,
      registrationUrl: given.REGISTRATION_URL,
    },
    trustProxy: given.TRUST_PROXY,
    host: given.HOST,
    port: Number(given.PORT),
    pushRelayUrl: given.PUSH_RELAY_URL ?? null,
    iosBundleId: given.HITOHI_APP_ID,
    smsGatewayUrl: given.SMS_GATEWAY_URL ?? null,
    metricsToken: given.METRICS_TOKEN ?? null,
    logLevel: given.LOG_LEVEL,
  })),
);

export type Settings = v.InferOutput<typeof ServerEnvironment>;

/** Names every setting that is missing or bad, and never repeats a value, which may be a secret. */
function read<Value>(schema: v.GenericSchema<unknown, Value>, environment: Environment): Value {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(given), {
    abortPipeEarly: true,
    message: 'is not set',
  });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`);
  throw new StartupProblem(problems.join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return read(ServerEnvironment, environment);
}

/** All that the operator's commands need. */
export function readDatabaseUrl(environment: Environment): string {
  return read(DatabaseEnvironment, environment).DATABASE_URL;
}
