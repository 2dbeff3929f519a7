import { error as logError } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import {
  getCodeChannel,
  type CodeRequest,
} from '../../../domain/auth/signInCodes';
import { createRefusal } from '../shared/createRefusal';
import { getMailSettings, getSmsGatewayDomain } from './authSettings';
import codeMessages from './codeMessages.json';

function composeMessage({ recipient, language }: CodeRequest, code: string) {
  const messages = codeMessages[language];
  const codeLine = messages.code.replace('{{code}}', code);
  if (getCodeChannel(recipient) === 'email') {
    return {
      to: recipient,
      subject: messages.subject,
      text: `${codeLine}\n\n${messages.notice}`,
    };
  }
  const gatewayDomain = getSmsGatewayDomain();
  if (!gatewayDomain) {
    throw createRefusal(
      'failed-precondition',
      'codeNotSent',
      'SMS_GATEWAY_DOMAIN is not set',
    );
  }
  return { to: `${recipient}@${gatewayDomain}`, text: codeLine };
}

export async function sendSignInCode(
  request: CodeRequest,
  code: string,
): Promise<void> {
  const { smtpUrl, from } = getMailSettings();
  await createTransport(smtpUrl)
    .sendMail({ from, ...composeMessage(request, code) })
    .catch((error: { code?: string; responseCode?: number }) => {
      // The error's message can quote the recipient, so it is not logged.
      logError('sendMail failed', {
        errorCode: error.code,
        responseCode: error.responseCode,
      });
      throw createRefusal(
        'failed-precondition',
        'codeNotSent',
        'the SMTP server did not accept the message',
      );
    });
}
