import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { ValidationError } from 'yup';
import { choice, form, text, wholeNumber } from '@support/domain';
import { StartupError } from './startupError';

export interface Config {
  port: number;
  host: string;
  /** The origin that people reach the server at, when that is not where it listens. */
  publicUrl: string | undefined;
  /** Null keeps nothing on disk, as the stand-in and the tests do. */
  dataDir: string | null;
  databaseUrl: string | undefined;
  secretKey: string | undefined;
  /** Proxies, as addresses or CIDR ranges, whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Private addresses or CIDR ranges that URL sources, mail hosts and webhooks may use. */
  allowedPrivateRanges: string[];
  /** Where sign-in may return to, besides this server and the app's own scheme. */
  extraReturnUrls: string[];
  /** An OpenAI-compatible server that words the drafts. */
  languageModel: { url: string; name: string; apiKey: string | undefined } | undefined;
  /** Holds the built `web`, `widget` and `pages` folders. */
  assetsDir: string;
  logLevel: string;
}

const setting = (name: string) => text(name, 2000).transform((value: string) => value || undefined);

const url = (name: string, example: string, isRight: (url: URL) => boolean) =>
  setting(name).test(
    'url',
    `${name} must be an address such as ${example}`,
    (value) => value === undefined || (URL.canParse(value) && isRight(new URL(value))),
  );

const isHttp = ({ protocol }: URL) => /^https?:$/.test(protocol);
const RANGE = String.raw`[\da-f.:]+(/\d{1,3})?`;

const ranges = (name: string) =>
  setting(name).matches(
    new RegExp(String.raw`^${RANGE}(\s*,\s*${RANGE})*$`, 'i'),
    `${name} must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8`,
  );

const environment = form({
  PORT: wholeNumber('PORT', 0, 65_535),
  HOST: setting('HOST'),
  PUBLIC_URL: url(
    'PUBLIC_URL',
    'https://support.example.com, with no path',
    (u) => isHttp(u) && u.pathname === '/',
  ),
  DATA_DIR: setting('DATA_DIR'),
  DATABASE_URL: url('DATABASE_URL', 'postgres://user:password@host/database', (u) =>
    /^postgres(ql)?:$/.test(u.protocol),
  ),
  SECRET_KEY: setting('SECRET_KEY').min(32, 'SECRET_KEY must be at least 32 characters'),
  TRUSTED_PROXIES: ranges('TRUSTED_PROXIES'),
  ALLOWED_PRIVATE_RANGES: ranges('ALLOWED_PRIVATE_RANGES'),
  SIGN_IN_RETURN_URLS: setting('SIGN_IN_RETURN_URLS'),
  MODEL_URL: url('MODEL_URL', 'http://127.0.0.1:8080/v1', isHttp),
  MODEL_NAME: setting('MODEL_NAME'),
  MODEL_API_KEY: setting('MODEL_API_KEY'),
  ASSETS_DIR: setting('ASSETS_DIR'),
  LOG_LEVEL: choice('LOG_LEVEL', ['silent', 'error', 'warn', 'info', 'debug']),
}).test('model', 'MODEL_URL needs MODEL_NAME as well', (env) => !env.MODEL_URL || Boolean(env.MODEL_NAME));

const listed = (value: string | undefined) => value?.split(',').map((item) => item.trim()) ?? [];

export function readConfig(variables: NodeJS.ProcessEnv): Config {
  try {
    const env = environment.validateSync({ ...variables }, { stripUnknown: true });
    return {
      port: env.PORT ?? 4000,
      host: env.HOST ?? '127.0.0.1',
      publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
      dataDir: resolve(env.DATA_DIR ?? envPaths('support-workspace', { suffix: '' }).data),
      databaseUrl: env.DATABASE_URL,
      secretKey: env.SECRET_KEY,
      trustedProxies: listed(env.TRUSTED_PROXIES),
      allowedPrivateRanges: listed(env.ALLOWED_PRIVATE_RANGES),
      extraReturnUrls: listed(env.SIGN_IN_RETURN_URLS),
      languageModel:
        env.MODEL_URL && env.MODEL_NAME
          ? { url: env.MODEL_URL, name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY }
          : undefined,
      // This file and the bundle made from it both lie two folders below the package's root.
      assetsDir: resolve(env.ASSETS_DIR ?? resolve(import.meta.dirname, '../../dist')),
      logLevel: env.LOG_LEVEL ?? 'info',
    };
  } catch (error) {
    throw error instanceof ValidationError ? new StartupError(error.message) : error;
  }
}
