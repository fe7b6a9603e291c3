import semver from 'semver';
import { z } from 'zod';

const fingerprintsSchema = z
  .string()
  .transform((text) => text.toUpperCase().match(/[^\s,]+/g) ?? [])
  .pipe(
    z.array(
      z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints (AB:CD:…)'),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  OPERATOR_TOKEN: z.string().min(32, 'must have at least 32 characters').optional(),
  BRIDGE_MIN_VERSION: z.string().refine(semver.valid, 'must be a semver version').default('1.0.0'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  APPLICATION_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a reverse-DNS name')
    .default('app.inglenook.mobile'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintsSchema.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/**
 * @param {Record<string, string>} environment Variables; an empty one counts as unset.
 * @returns {object} The `config` that `startServer` takes.
 * @throws {Error} Naming each missing or invalid variable, but no value: values hold passwords.
 */
export function parseConfig(environment) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      name in variables ? `${name}: ${message}` : `${name} is required`,
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    port: data.PORT,
    host: data.HOST,
    operatorToken: data.OPERATOR_TOKEN ?? null,
    bridgeMinVersion: semver.clean(data.BRIDGE_MIN_VERSION),
    trustedProxyCount: data.TRUST_PROXY,
    applicationId: data.APPLICATION_ID,
    appleTeamId: data.APPLE_TEAM_ID ?? null,
    androidCertificateFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    logLevel: data.LOG_LEVEL,
  };
}
