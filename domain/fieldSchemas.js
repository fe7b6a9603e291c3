import moment from 'moment-timezone';
import { z } from 'zod';
import { DEFAULT_LOCALE, LOCALES } from './accounts.js';
import { BRIDGE_ID_PATTERN, normalizeBridgeId } from './bridges.js';

/**
 * @returns {string} `text` on one line with single spaces, without the control characters and
 *   unpaired surrogates that PostgreSQL cannot store.
 */
export function normalizeLine(text) {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

/** One line of text that a person typed, from 1 to `maxLength` characters once normalized. */
export function createLineSchema(maxLength) {
  return z.string().overwrite(normalizeLine).min(1).max(maxLength);
}

export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 date and time with its offset, and with or without seconds, parsed to a Date. */
export const instantSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'must be an ISO 8601 date and time with an offset',
  )
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('2200-01-01T00:00:00Z')));

// zod's default pattern refuses valid addresses such as `r&d@example.com`.
const EMAIL_PATTERN = /^[\w&'+=/#-]+(\.[\w&'+=/#-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

const languageSchema = z
  .string()
  .max(35)
  .overwrite((languageTag) => languageTag.trim().toLowerCase().split(/[-_]/)[0]);

/** A language tag such as `fr-CA`, parsed to one of LOCALES. Any other language is rejected. */
export const supportedLocaleSchema = languageSchema.pipe(z.enum(LOCALES));

/** Like `supportedLocaleSchema`, but any other language is parsed to DEFAULT_LOCALE. */
export const localeSchema = languageSchema.pipe(z.enum(LOCALES).catch(DEFAULT_LOCALE));

export const cityIdSchema = z.int32().positive();

export const bridgeIdSchema = z
  .string()
  .overwrite(normalizeBridgeId)
  .regex(BRIDGE_ID_PATTERN, 'must be 12 hexadecimal characters');

/** An IANA time zone name in any letter case, parsed to its standard spelling. */
export const timezoneSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const name = moment.tz.names().find((zone) => zone.toLowerCase() === text.toLowerCase());
    if (name) return name;
    context.issues.push({ code: 'custom', input: text, message: 'must be an IANA time zone' });
    return z.NEVER;
  });
