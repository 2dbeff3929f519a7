import { LOOPBACK_HOST, type EmulatorSuite } from './emulatorSuites';

/** Returns the environment of the Firebase CLI, which the emulated functions inherit. */
export function buildFunctionsEnvironment(
  suite: EmulatorSuite,
): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${suite.smtpPort}`,
    MAIL_FROM: 'Peaberry <hello@peaberry.test>',
    SMS_GATEWAY_DOMAIN: 'sms.peaberry.test',
    PASSKEY_RP_ID: 'peaberry.test',
    PASSKEY_ORIGINS: 'https://peaberry.test',
  };
}
