import { randomInt } from 'node:crypto';
import { DEFAULT_LOCALE, SIGN_IN_CODE_LENGTH } from '@inglenook/domain/accounts';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { ensureAccount } from '../accounts/accountQueries.js';
import { addMilliseconds } from '../dates.js';
import { ApiError } from '../http/apiError.js';
import { translateMail } from '../mail/translation.js';
import {
  CODES_PER_ADDRESS,
  CODES_PER_CLIENT,
  countAttempt,
  refundAttempt,
} from '../rateLimits/rateLimits.js';
import { hashSecret, isSecretMatch } from './secrets.js';
import { startSession } from './sessionService.js';
import { deleteSignInCode, recordCodeAttempt, upsertSignInCode } from './signInCodeQueries.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

async function mailCode({ pool, mailer, logger }, { email, locale, code }) {
  const content = translateMail(locale, 'signInCode', { code, minuteCount: CODE_LIFETIME_MINUTES });
  try {
    await mailer.sendMail({ to: email, ...content });
  } catch (error) {
    logger.error({ err: error }, 'sending a sign-in code failed');
    await refundAttempt(pool, CODES_PER_ADDRESS, email);
    throw new ApiError(503, 'mailUnavailable', 'the mail server did not accept the message');
  }
}

// The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
async function consumeCode({ pool, clock }, email, code) {
  const storedCode = await recordCodeAttempt(pool, email, clock.getNow());
  if (!storedCode || storedCode.attemptCount > MAX_CODE_ATTEMPT_COUNT) return null;
  if (!isSecretMatch(code, storedCode.codeHash)) return null;
  return deleteSignInCode(pool, email, storedCode.codeHash);
}

/** Replaces the address's previous code. It does not look at whether an account exists. */
export async function sendSignInCode(context, { email, locale = DEFAULT_LOCALE, clientAddress }) {
  const { pool, clock } = context;
  await countAttempt(pool, CODES_PER_CLIENT, clientAddress);
  await countAttempt(pool, CODES_PER_ADDRESS, email);

  const code = generateCode();
  const expiresAt = addMilliseconds(clock.getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await mailCode(context, { email, locale, code });
  // A code that was not mailed is not counted, so storing it would allow guesses past the limit.
  await upsertSignInCode(pool, { email, codeHash: hashSecret(code), locale, expiresAt });
}

/**
 * Creates the account at the first sign-in; `accountType` is ignored after that.
 *
 * @returns {Promise<{ token: string, account: object }>}
 */
export async function signInWithCode(context, { email, code, accountType }) {
  const consumedCode = await consumeCode(context, email, code);
  if (!consumedCode) throw new ApiError(400, 'invalidCode', 'code is incorrect, used or expired');

  const account = await ensureAccount(context.pool, {
    email,
    type: accountType,
    locale: consumedCode.locale,
    createdAt: context.clock.getNow(),
  });
  return startSession(context, account.id);
}
