import {
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { error as logError } from 'firebase-functions/logger';
import { LANGUAGES } from '../../../domain/shared/languages';
import codeMessages from '../../../functions/src/auth/codeMessages.json';
import { getSignInOptions } from '../../../functions/src/auth/getSignInOptions';
import { requestSignInCode } from '../../../functions/src/auth/requestSignInCode';
import { getSignInCodePath } from '../../../functions/src/auth/storedSignInCode';
import { verifySignInCode } from '../../../functions/src/auth/verifySignInCode';
import { auth, firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { fetchDocument } from '../../../src/api/reads';
import { createId } from '../../support/database';
import { callOverHttp, runCallable } from '../../support/functions';
import { openInProcessMailbox } from '../../support/mailbox';
import {
  createGuestClient,
  createSignedInClient,
  createUser,
} from '../../support/users';

jest.mock('firebase-functions/logger');

const defaultEnvironment = { ...process.env };
let mailbox;

beforeEach(async () => {
  Object.assign(process.env, defaultEnvironment);
  mailbox = await openInProcessMailbox();
});

function createAddress() {
  return `${createId('drinker')}@peaberry.test`;
}

async function requestCode(
  recipient = createAddress(),
  { language = 'en', callerAddress } = {},
) {
  const { requestId } = await runCallable(
    requestSignInCode,
    null,
    { recipient, language },
    {},
    callerAddress,
  );
  return { recipient, requestId, code: mailbox.getLatestCode() };
}

function verifyCode(verification) {
  return runCallable(verifySignInCode, null, verification);
}

function verifyWrongCode(verification) {
  const code = verification.code === '000000' ? '000001' : '000000';
  return verifyCode({ ...verification, code }).catch(
    error => error.details.reason,
  );
}

async function signInWithCode(recipient) {
  const { customToken, outcome } = await verifyCode(
    await requestCode(recipient),
  );
  const client = createGuestClient();
  const { user } = await signInWithCustomToken(client.auth, customToken);
  return { client, user, outcome };
}

describe('requestSignInCode', () => {
  it("mails the code in the user's language", async () => {
    const { recipient } = await requestCode(createAddress(), {
      language: 'ja',
    });

    expect(mailbox.messages).toMatchObject([
      { to: recipient, subject: 'Peaberryのログインコード' },
    ]);
  });

  it('has a different message for every language', () => {
    const notices = new Set(
      LANGUAGES.map(language => codeMessages[language].notice),
    );

    expect(notices.size).toBe(LANGUAGES.length);
  });

  it('sends a phone code through the SMS gateway', async () => {
    const digits = String(Date.now()).slice(-6);

    await requestCode(` +420 (601) ${digits}`);

    expect(mailbox.messages).toMatchObject([
      { to: `+420601${digits}@sms.peaberry.test` },
    ]);
  });

  it('offers no phone sign-in without an SMS gateway', async () => {
    process.env.SMS_GATEWAY_DOMAIN = '';

    expect(await runCallable(getSignInOptions, null, {})).toEqual({
      isPhoneAvailable: false,
    });
  });

  it('returns only a request id, with or without an account', async () => {
    const recipients = [(await createUser()).email, createAddress()];

    const results = await Promise.all(
      recipients.map(recipient =>
        runCallable(requestSignInCode, null, { recipient, language: 'en' }),
      ),
    );

    expect(results).toEqual([
      { requestId: expect.any(String) },
      { requestId: expect.any(String) },
    ]);
  });

  it('stores only a hash of the code', async () => {
    const { requestId } = await requestCode();

    expect(await findDocument(getSignInCodePath(requestId))).toEqual({
      id: expect.any(String),
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.any(Number),
    });
  });

  it('refuses a sixth code for one recipient', async () => {
    const recipient = createAddress();
    for (let index = 0; index < 5; index++) {
      await requestCode(recipient);
    }

    await expect(requestCode(recipient.toUpperCase())).rejects.toMatchObject({
      details: { reason: 'rateLimited' },
    });
  });

  it('refuses the 31st code for one caller', async () => {
    const options = { callerAddress: createId('caller') };
    for (let index = 0; index < 30; index++) {
      await requestCode(createAddress(), options);
    }

    await expect(requestCode(createAddress(), options)).rejects.toMatchObject({
      details: { reason: 'rateLimited' },
    });
  });
});

describe('verifySignInCode', () => {
  const EXPIRED = { details: { reason: 'expiredSignInCode' } };

  it('creates a verified account for a new address', async () => {
    const email = createAddress();

    expect(await signInWithCode(email)).toMatchObject({
      outcome: 'newAccount',
      user: { email, emailVerified: true },
    });
  });

  it('signs in to the existing account, whatever the case and spacing', async () => {
    const { id, email } = await createUser();

    const { user } = await signInWithCode(` ${email.toUpperCase()} `);

    expect(user.uid).toBe(id);
  });

  it('refuses a used code', async () => {
    const verification = await requestCode();
    await verifyCode(verification);

    await expect(verifyCode(verification)).rejects.toMatchObject(EXPIRED);
  });

  it('refuses a code after 10 minutes', async () => {
    const verification = await requestCode();
    const path = getSignInCodePath(verification.requestId);
    const { expiresAt } = await findDocument(path);
    await firestore
      .doc(path)
      .update({ expiresAt: new Date(expiresAt - 600_000) });

    await expect(verifyCode(verification)).rejects.toMatchObject(EXPIRED);
  });

  it("refuses one recipient's code for another recipient", async () => {
    const result = verifyCode({
      ...(await requestCode()),
      recipient: createAddress(),
    });

    await expect(result).rejects.toMatchObject({
      details: { reason: 'wrongSignInCode' },
    });
  });

  it('refuses the right code after five wrong attempts', async () => {
    const verification = await requestCode();
    for (let index = 0; index < 5; index++) {
      await verifyWrongCode(verification);
    }

    await expect(verifyCode(verification)).rejects.toMatchObject(EXPIRED);
  });

  it('checks only one of two concurrent fifth attempts', async () => {
    const verification = await requestCode();
    for (let index = 0; index < 4; index++) {
      await verifyWrongCode(verification);
    }

    const reasons = await Promise.all([
      verifyWrongCode(verification),
      verifyWrongCode(verification),
    ]);

    expect(reasons.sort()).toEqual(['expiredSignInCode', 'wrongSignInCode']);
  });
});

describe('a code for the address of an unverified password account', () => {
  async function createUnverifiedUser() {
    const user = await createUser({ miles: 40 });
    await auth.updateUser(user.id, { emailVerified: false });
    return user;
  }

  it('keeps the data', async () => {
    const { id, email } = await createUnverifiedUser();

    const { client } = await signInWithCode(email);

    expect(await fetchDocument(client, `users/${id}`)).toMatchObject({
      miles: 40,
    });
  });

  it('stops the password from working', async () => {
    const { email, password } = await createUnverifiedUser();

    await signInWithCode(email);

    await expect(
      signInWithEmailAndPassword(createGuestClient().auth, email, password),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  it("ends the password's sessions", async () => {
    const user = await createUnverifiedUser();
    const earlierClient = await createSignedInClient(user);

    await signInWithCode(user.email);

    await expect(
      callOverHttp(earlierClient, 'listPasskeys', {}),
    ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('when the mail server fails', () => {
  beforeEach(() => {
    // The test server offers no TLS.
    process.env.SMTP_URL += '?requireTLS=true';
  });

  it('refuses with a reason', async () => {
    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'codeNotSent' },
    });
  });

  it('logs only the error codes', async () => {
    await expect(requestCode()).rejects.toThrow();

    expect(logError).toHaveBeenLastCalledWith('sendMail failed', {
      errorCode: 'ETLS',
      responseCode: expect.any(Number),
    });
  });
});
