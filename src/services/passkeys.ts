import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';

/**
 * Both ceremonies resolve to `undefined` when the user cancels. They reject with an `AppError`
 * when the phone has no passkey, has one already, or has no provider to store one.
 */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(
    optionsJson: PublicKeyCredentialCreationOptionsJSON,
  ): Promise<RegistrationResponseJSON | undefined>;
  getCredential(
    optionsJson: PublicKeyCredentialRequestOptionsJSON,
  ): Promise<AuthenticationResponseJSON | undefined>;
}
