// Validates the server's environment variables. docs/deployment.md describes each one.
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;
const EMAIL_PATTERN = /[^\s<>]+@[^\s<>]+/;

const createUrlSchema = (pattern, example) =>
  z.string().refine((url) => pattern.test(url), `must be a URL such as ${example}`);

const originListSchema = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .refine(
    (origins) => origins.every((origin) => /^https?:/.test(origin) && URL.canParse(origin)),
    'must be comma-separated URLs such as http://feeds.internal:8080',
  )
  .transform((origins) => origins.map((origin) => new URL(origin).origin));

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .refine(
    (fingerprints) => fingerprints.every((fingerprint) => FINGERPRINT_PATTERN.test(fingerprint)),
    'must be comma-separated SHA-256 fingerprints, each 32 colon-separated hex bytes',
  );

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgresql://user@host/database'),
  APP_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/\S+$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(EMAIL_PATTERN, 'must contain an e-mail address'),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^\s/?#]+\/?$/, 'https://news.example.com'),
  MEDIA_DIR: z.string(),
  ALLOWED_PRIVATE_ORIGINS: originListSchema.default([]),
  PUBLISHER_NAME: z.string().default('Sarsarti'),
  PUBLISHER_EMAIL: z.email('must be an e-mail address').optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address such as 127.0.0.1').optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(100).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(5).default(0),
});

export class SettingsError extends Error {}

/** Throws a SettingsError that names every missing or invalid variable. */
export function parseSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (error) {
    const lines = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new SettingsError(['Invalid settings:', ...lines].join('\n'));
  }

  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    appSecret: data.APP_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/$/, ''),
    mediaDirectory: data.MEDIA_DIR,
    allowedPrivateOrigins: data.ALLOWED_PRIVATE_ORIGINS,
    publisher: {
      name: data.PUBLISHER_NAME,
      email: data.PUBLISHER_EMAIL ?? EMAIL_PATTERN.exec(data.MAIL_FROM)[0],
    },
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    appleTeamId: data.APPLE_TEAM_ID,
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
  };
}
