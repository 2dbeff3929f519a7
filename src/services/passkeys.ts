import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';

/** Both ceremonies resolve to `undefined` when the user cancels. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(
    optionsJson: PublicKeyCredentialCreationOptionsJSON,
  ): Promise<RegistrationResponseJSON | undefined>;
  getCredential(
    optionsJson: PublicKeyCredentialRequestOptionsJSON,
  ): Promise<AuthenticationResponseJSON | undefined>;
}
