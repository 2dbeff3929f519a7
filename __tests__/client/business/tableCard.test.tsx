import { screen, waitFor } from '@testing-library/react-native';
import { firestore } from '../../../functions/src/shared/admin';
import { storeUser } from '../../support/businessFactories';
import {
  issueQrPayload,
  scanVenueCode,
} from '../../support/checkIn/checkInFactories';
import { emitQrCode } from '../../support/checkIn/launchAtVenue';
import { decodeQrCode } from '../../support/decodeQrCode';
import { pressButton } from '../../support/interactions';
import { launchAsOwner } from '../../support/launchWithRole';

describe('the table card', () => {
  async function launchWithCode() {
    const app = await launchAsOwner('code', ({ id }) => issueQrPayload(id));
    return {
      ...app,
      qrPayload: decodeQrCode(await screen.findByLabelText(/^Check-in code/)),
    };
  }

  it('shows a code that a drinker can check in with', async () => {
    const { venue, qrPayload } = await launchWithCode();

    const { visit } = await scanVenueCode(await storeUser(), {
      ...venue,
      qrPayload,
    });

    expect(visit).toMatchObject({ venueId: venue.id, isCounted: true });
  });

  it("is printed with the venue's name as text", async () => {
    const { venue, device } = await launchWithCode();
    await firestore
      .doc(`venues/${venue.id}`)
      .update({ name: 'Milk & <b>Honey' });
    await screen.findByText('Milk & <b>Honey');

    await pressButton('Print');

    expect(device.print.documents).toEqual([
      expect.stringMatching(/Milk &amp; &lt;b&gt;Honey[^]*<img src="memory:/),
    ]);
  });

  it('is reported as old by a scan after the code is replaced', async () => {
    const { device, qrPayload } = await launchWithCode();
    await pressButton(/Replace the code/);
    await screen.findByText('Replace the code?');
    await pressButton('Replace the code');
    await waitFor(
      () =>
        expect(decodeQrCode(screen.getByLabelText(/^Check-in code/))).not.toBe(
          qrPayload,
        ),
      { interval: 500 },
    );

    await pressButton('Check a printed code');
    await emitQrCode(device, qrPayload);

    expect(await screen.findByText('This code is old')).toBeOnTheScreen();
  });
});
