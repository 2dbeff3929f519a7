import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildBean } from '../support/beanBuilders';
import {
  PERMISSION_DENIED,
  buildWriteFields,
  seedDocument,
} from '../support/rules';
import { buildBarItem } from '../support/venueBuilders';
import { createVenueOwner } from '../support/venueRules';

describe('barItems', () => {
  async function setBarItem(firestore, venue, overrides = {}) {
    const bean = await seedDocument('beans', buildBean());
    const barItem = buildBarItem({
      venueId: venue.id,
      beanId: bean.id,
      sinceAt: serverTimestamp(),
      ...overrides,
    });
    return setDoc(
      doc(firestore, 'barItems', barItem.id),
      buildWriteFields(barItem),
    );
  }

  it('lets an owner put a bean on bar', async () => {
    const { firestore, venue } = await createVenueOwner();

    await expect(setBarItem(firestore, venue)).resolves.toBeUndefined();
  });

  it('lets an owner take a deleted bean off bar', async () => {
    const { firestore, venue } = await createVenueOwner();
    const barItem = await seedDocument(
      'barItems',
      buildBarItem({ venueId: venue.id, beanId: 'deleted', sinceAt: 0 }),
    );

    await expect(
      updateDoc(
        doc(firestore, 'barItems', barItem.id),
        buildWriteFields({ active: false }),
      ),
    ).resolves.toBeUndefined();
  });

  it.each([
    { beanId: 'missing' },
    { method: 'instant' },
    { id: 'other-id' },
    { active: 'yes' },
    { sinceAt: Date.UTC(2100, 0) },
    { price: 4 },
  ])('rejects %j', async overrides => {
    const { firestore, venue } = await createVenueOwner();

    await expect(setBarItem(firestore, venue, overrides)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});
