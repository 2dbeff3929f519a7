import Config from 'react-native-config';

function requireSetting(name: string): string {
  const value = Config[name]?.trim();
  if (!value) {
    throw new Error(`The setting ${name} is missing from .env`);
  }
  return value;
}

/** Reads the values that the native build took from `.env`. */
export function readProductionSettings() {
  return {
    firebaseOptions: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
      appId: requireSetting('FIREBASE_APP_ID'),
    },
    googleClientIds: {
      webClientId: requireSetting('GOOGLE_WEB_CLIENT_ID'),
      iosClientId: requireSetting('GOOGLE_IOS_CLIENT_ID'),
    },
    supportEmail: requireSetting('SUPPORT_EMAIL'),
    sentryDsn: Config.SENTRY_DSN,
  };
}
