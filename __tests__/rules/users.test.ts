import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { BREWERS } from '../../domain/brewing/brewers';
import { LANGUAGES } from '../../domain/shared/languages';
import {
  buildWriteFields,
  createActor,
  getFirestoreAs,
  PERMISSION_DENIED,
} from '../support/rules';

async function updateOwnUser(changes) {
  const { user, firestore } = await createActor();
  return updateDoc(doc(firestore, 'users', user.id), buildWriteFields(changes));
}

it.each(LANGUAGES)('accepts the language %s', async language => {
  await expect(updateOwnUser({ language })).resolves.toBeUndefined();
});

it('accepts every brewer as gear', async () => {
  await expect(updateOwnUser({ gear: BREWERS })).resolves.toBeUndefined();
});

it.each([
  ['role', 'curator'],
  ['miles', 1000],
  ['level', 9],
  ['streakDays', 30],
  ['lastBrewDate', '2027-01-01'],
  ['badgeCodes', ['fiveCities']],
])('rejects a change of the server field %s', async (field, value) => {
  await expect(updateOwnUser({ [field]: value })).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

it.each([
  ['a blank name', { displayName: '  ' }],
  ['a name of 51 characters', { displayName: 'x'.repeat(51) }],
  ['an unknown language', { language: 'xx' }],
  ['an unknown brewer', { gear: ['toaster'] }],
  [
    'incomplete notification settings',
    { notificationSettings: { wantAlerts: true } },
  ],
])('rejects %s', async (_title, changes) => {
  await expect(updateOwnUser(changes)).rejects.toMatchObject(PERMISSION_DENIED);
});

it('rejects a token from a revoked session', async () => {
  const { user } = await createActor({ minAuthTimeS: 2000 });
  const firestore = getFirestoreAs(user.id, { auth_time: 1000 });

  const result = getDoc(doc(firestore, 'users', user.id));

  await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
});
