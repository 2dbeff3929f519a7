import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import type { PermissionKind } from '../../src/services/permissions';
import { createFakeCrypto } from '../fakes/createFakeCrypto';
import {
  DEFAULT_POSITION,
  type FakePosition,
} from '../fakes/createFakeLocation';
import { getSeedQrPayload } from '../seed/checkIn/seedQrCodes';
import { TEST_LOGINS, type TestLoginId } from '../seed/testLogins';
import { SEED_VENUES } from '../seed/venues/seedVenueList';
import { CONNECTIONS, formatPhoneUrl } from './previewSettings';

type Options<Value> = readonly (readonly [label: string, value: Value])[];

const { computeHmacHex } = createFakeCrypto();
const LOGINS = [
  'guest' as const,
  ...(Object.keys(TEST_LOGINS) as TestLoginId[]),
];
const PERMISSION_KINDS: PermissionKind[] = [
  'location',
  'camera',
  'notifications',
];
const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;
const POSITION_OPTIONS: Options<FakePosition | null> = [
  ['Prague, Old Town', DEFAULT_POSITION],
  ['Unavailable', null],
  ...SEED_VENUES.map(venue => [`At ${venue.name}`, venue] as const),
];
const CODE_OPTIONS: Options<string> = [
  ['Not a Peaberry code', 'https://example.com'],
  ...SEED_VENUES.map(
    ({ id, name }) => [name, getSeedQrPayload(id, computeHmacHex)] as const,
  ),
];

function labelByValue<Value extends string>(
  values: readonly Value[],
): Options<Value> {
  return values.map(value => [value, value]);
}

interface ControlProps<Value> {
  label: string;
  options: Options<Value>;
  /** Clears the selection after each use, for a state that the app itself also changes. */
  isAction?: boolean;
  onSelect: (value: Value) => void;
}

function Control<Value>({
  label,
  options,
  isAction,
  onSelect,
}: ControlProps<Value>) {
  function selectOption(index: number) {
    const option = options[index];
    if (option) {
      onSelect(option[1]);
    }
  }

  return (
    <label>
      {label}
      <select
        value={isAction ? '' : undefined}
        onChange={event => selectOption(Number(event.target.value))}
      >
        {isAction && (
          <option value="" hidden>
            Choose…
          </option>
        )}
        {options.map(([optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function Preview() {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const getPhone = () => phoneRef.current?.contentWindow?.preview;

  return (
    <>
      <iframe
        ref={phoneRef}
        title="Phone"
        src={formatPhoneUrl({ isOnboarded: false })}
      />
      <aside>
        <h1>Peaberry preview</h1>
        <p>
          The map, the camera and other device features are stand-ins. Reloading
          the page is a fresh install.
        </p>
        <Control
          isAction
          label="Sign in as"
          options={labelByValue(LOGINS)}
          onSelect={login => getPhone()?.setLogin(login)}
        />
        <Control
          label="Position"
          options={POSITION_OPTIONS}
          onSelect={position => getPhone()?.setPosition(position)}
        />
        <Control
          isAction
          label="Show the scanner a code"
          options={CODE_OPTIONS}
          onSelect={code => getPhone()?.services.ScannerView.emitCode(code)}
        />
        <Control
          label="Connection"
          options={labelByValue(CONNECTIONS)}
          onSelect={connection => getPhone()?.setConnection(connection)}
        />
        {PERMISSION_KINDS.map(kind => (
          <Control
            key={kind}
            label={`Permission: ${kind}`}
            options={labelByValue(PERMISSION_STATUSES)}
            onSelect={status => getPhone()?.setPermissions({ [kind]: status })}
          />
        ))}
      </aside>
    </>
  );
}

createRoot(document.body.appendChild(document.createElement('main'))).render(
  <Preview />,
);
