import sharp from 'sharp';
import { expect, it } from 'vitest';
import { signIn } from '../server/src/testing/accounts';
import { postListing, testPhoto } from '../server/src/testing/listings';
import { describeApp } from './support/app';
import { expectAccessible, expectNoText, expectText } from './support/checks';
import {
  chooseFiles,
  fillUpToPhotos,
  fillUpToReview,
  openStep,
} from './support/posting';
import { field, press, signedIn } from './support/session';

describeApp('Posting a listing', (app) => {
  async function openAsLister(screen, options?) {
    const session = await signIn(app.server);
    const mine = async () =>
      (await app.server.call('GET', '/me/listings', session)).json().items;
    return {
      page: await app.open(screen, signedIn(session, options)),
      session,
      mine,
    };
  }

  it('check 2: a jeonse listing with 2 photos and a confirmed address becomes a pin at that spot and a search result', async () => {
    const { page, mine } = await openAsLister('/post', {
      permissions: ['camera', 'geolocation'],
    });
    await fillUpToPhotos(page, '1억 8,500');
    await page.getByRole('button', { name: 'Take photo' }).waitFor();
    await chooseFiles(page, [
      await testPhoto(3200, 2400),
      await testPhoto(1500, 2000, 'orange'),
    ]);
    await expectText(page, 'Make cover');
    await expectAccessible(page);

    await openStep(page, 'Address');
    await page.getByRole('application').click({ position: { x: 60, y: 60 } });
    await expectNoText(page, 'Spot confirmed');
    await press(page, 'Confirm this spot');
    await openStep(page, 'Review');
    await expectAccessible(page);
    await press(page, 'Publish');
    await page.waitForURL(/\/listing\//);

    const [listing] = await mine();
    expect(listing).toMatchObject({
      status: 'active',
      dealType: 'jeonse',
      deposit: 185e6,
      areaM2: 49.5,
      regionCode: '11500-화곡동',
    });
    const sizes = await Promise.all(
      listing.photoPaths.map(async (path) =>
        sharp((await app.server.call('GET', path)).rawPayload).metadata(),
      ),
    );
    expect(sizes).toMatchObject([
      { width: 1600, height: 1200 },
      { width: 1200, height: 1600 },
    ]);
    const [centre] = (
      await app.server.call('GET', '/geocode', { query: { q: '서울 강서구' } })
    ).json().results;
    expect([listing.lat > centre.lat, listing.lng < centre.lng]).toEqual([
      true,
      true,
    ]);

    const seeker = await app.open('/', { position: listing });
    const [pin, here] = [
      seeker.getByRole('button', { name: 'Jeonse ₩185M' }),
      seeker.getByRole('img', { name: 'You are here' }),
    ];
    const middleOf = async (marker) =>
      marker.boundingBox().then(({ x, width }) => x + width / 2);
    await expect
      .poll(async () =>
        Math.abs((await middleOf(pin)) - (await middleOf(here))),
      )
      .toBeLessThan(4);
    await seeker.getByRole('tab', { name: 'Search' }).click();
    await seeker.getByRole('link', { name: /Jeonse ₩185M/ }).waitFor();
  });

  it('check 3: a monthly listing without its rent is not published, and the field is marked', async () => {
    const { page, mine } = await openAsLister('/post');
    await fillUpToReview(page);
    await openStep(page, 'Price');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await openStep(page, 'Review');
    await press(page, 'Publish');
    await expectText(page, 'This is required.');
    expect(await field(page, 'Monthly rent').getAttribute('aria-invalid')).toBe(
      'true',
    );
    expect(await field(page, 'Deposit').getAttribute('aria-invalid')).toBe(
      'false',
    );
    expect(await mine()).toEqual([]);
    await expectAccessible(page);

    await field(page, 'Monthly rent').fill('65만');
    await expectNoText(page, 'This is required.');
  });

  it('check 12: with the camera denied, only the library is offered and posting completes', async () => {
    // Chromium denies whatever is not in the list.
    const { page, mine } = await openAsLister('/post', {
      permissions: ['geolocation'],
    });
    await fillUpToPhotos(page);
    await expectText(page, 'Camera access is off.');
    await expectNoText(page, 'Take photo');
    await chooseFiles(page, [await testPhoto()]);
    await press(page, 'Next');
    await press(page, 'Publish');
    await page.waitForURL(/\/listing\//);
    expect(await mine()).toMatchObject([{ status: 'active' }]);
  });

  it('retries a failed upload three times, then by hand, and blocks publishing meanwhile', async () => {
    const { page } = await openAsLister('/post');
    await fillUpToPhotos(page);
    const uploads = [];
    page.on(
      'request',
      (request) => request.url().endsWith('/media') && uploads.push(request),
    );
    app.server.setFault('POST /media', 'rate_limited');
    await chooseFiles(page, [await testPhoto()]);
    await expectText(page, '1 photo was not uploaded.');
    expect(uploads).toHaveLength(4);
    await press(page, 'Next');
    await expectText(page, 'You can publish once every photo is uploaded.');
    expect(
      await page.getByRole('button', { name: 'Publish' }).isDisabled(),
    ).toBe(true);

    app.server.setFault('POST /media', null);
    await openStep(page, 'Photos');
    await press(page, 'Upload photo 1 again');
    await press(page, 'Next');
    await press(page, 'Publish');
    await page.waitForURL(/\/listing\//);
  });

  it('refuses a file that is no picture, with the cause, and keeps the others', async () => {
    const { page } = await openAsLister('/post');
    await openStep(page, 'Photos');
    await chooseFiles(page, [Buffer.from('not a picture'), await testPhoto()]);
    await expectText(page, 'it is not a picture, or is damaged');
    await expectText(page, 'Photos 1/20');
  });

  it('lets the owner edit, close and reopen from My listings', async () => {
    const session = await signIn(app.server);
    const { id, photoPaths } = await postListing(app.server, session.token);
    const stored = async () =>
      (await app.server.call('GET', `/listings/${id}`)).json();
    const page = await app.open('/my-listings', signedIn(session));
    await expectText(page, 'Active');
    await expectAccessible(page);
    for (const [action, shown] of [
      ['Mark closed', 'Closed'],
      ['Reopen', 'Active'],
    ]) {
      await press(page, action);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: action })
        .click();
      await expectText(page, new RegExp(`^${shown}$`));
      expect((await stored()).status).toBe(shown.toLowerCase());
    }

    await press(page, 'Edit');
    await field(page, 'Deposit').fill('210M');
    await press(page, 'Save changes');
    await page.waitForURL(/\/listing\//);
    expect(await stored()).toMatchObject({
      deposit: 210e6,
      photoPaths,
      status: 'active',
    });
    await press(page, 'Back');
    await expectText(page, 'Jeonse ₩210M');

    await expectText(
      (await openAsLister(`/post?id=${id}`)).page,
      'Only its owner can edit this listing',
    );
  });

  it('takes photos two to a row on a narrow phone whose browser has no randomUUID, as over plain HTTP', async () => {
    const { page } = await openAsLister('/me', { width: 320 });
    await page.addInitScript('delete Crypto.prototype.randomUUID');
    await page.goto('/app/post');
    await openStep(page, 'Photos');
    await chooseFiles(page, [await testPhoto(), await testPhoto()]);
    await expectText(page, 'Make cover');
    const [first, second] = await Promise.all(
      (await page.getByTestId('photo-tile').all()).map((tile) =>
        tile.boundingBox(),
      ),
    );
    expect(second.y).toBe(first.y);
  });
});
