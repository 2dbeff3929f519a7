/** Deployment settings, from `functions/.env.<project id>` and Secret Manager. */
import { defineSecret } from 'firebase-functions/params';

export const smtpPassword = defineSecret('SMTP_PASSWORD');

function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(
      `The setting ${name} is missing from functions/.env.<project id>`,
    );
  }
  return value;
}

export function getMailSettings(): { smtpUrl: string; from: string } {
  const url = new URL(requireSetting('SMTP_URL'));
  if (url.username) {
    url.password = encodeURIComponent(smtpPassword.value());
  }
  return { smtpUrl: url.href, from: requireSetting('MAIL_FROM') };
}

/** Mail to `<number>@<domain>` is delivered as a text message. Undefined turns phone sign-in off. */
export function getSmsGatewayDomain(): string | undefined {
  return process.env.SMS_GATEWAY_DOMAIN || undefined;
}

export function getPasskeySettings(): {
  relyingPartyId: string;
  origins: string[];
} {
  return {
    relyingPartyId: requireSetting('PASSKEY_RP_ID'),
    origins: requireSetting('PASSKEY_ORIGINS').split(/\s*,\s*/),
  };
}
