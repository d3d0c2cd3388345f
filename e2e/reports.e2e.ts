import { beforeAll, expect, test } from 'vitest';
import { signIn } from '../server/src/testing/accounts';
import { reportAsStranger } from '../server/src/testing/cases';
import { postListing, testPhoto } from '../server/src/testing/listings';
import { describeApp } from './support/app';
import { expectAccessible, expectNoText, expectText } from './support/checks';
import { setApiReachable } from './support/phone';
import { field, press, signedIn } from './support/session';

describeApp('reports', (app) => {
  let lister, moderator;

  beforeAll(async () => {
    [lister, moderator] = [
      await signIn(app.server),
      await signIn(app.server, { role: 'moderator' }),
    ];
  });

  const newListing = async (title) =>
    (await postListing(app.server, lister.token, { title })).id;
  async function openFilledForm(listingId) {
    const page = await app.open(
      `/report/${listingId}`,
      signedIn(await signIn(app.server)),
    );
    await page.getByRole('radio', { name: 'Wrong price' }).click();
    await field(page, 'Details').fill('They asked for more');
    return page;
  }
  async function resolveFirst(page, action, note) {
    await field(page, 'Moderator’s note').first().fill(note);
    await press(page, action);
  }

  test('acceptance check 10: three reports hide a listing from search, and the moderator sees 3 open reports', async () => {
    const [id] = [
      await newListing('Too good to be true'),
      await newListing('Honest home'),
    ];
    for (let reporter = 0; reporter < 3; reporter++) {
      const page = await openFilledForm(id);
      await press(page, 'Send report');
      await expectText(page, 'Report sent');
      await page.context().close();
    }
    const search = await app.open('/search');
    await expectText(search, 'Honest home');
    await expectNoText(search, 'Too good to be true');

    const queue = await app.open('/moderation', signedIn(moderator));
    await expectText(queue, '3 open reports');
    await expectAccessible(queue);
    await press(queue, 'Open listing');
    await expectText(queue, /Hidden/);
    await press(queue, 'Back');
    for (const left of ['2 open reports', '1 open report', 'No open reports']) {
      await resolveFirst(queue, 'Dismiss', 'The price is right');
      await expectText(queue, left);
    }
    await search.reload();
    await expectText(search, 'Too good to be true');
  });

  test('acceptance check 11: an upheld report shows on the reporter’s My page with 1,000 points', async () => {
    const { reporter } = await reportAsStranger(
      app.server,
      await newListing('Long gone'),
    );
    const queue = await app.open('/moderation', signedIn(moderator));
    await press(queue, 'Uphold');
    await expectText(queue, 'Fill this in.');
    await resolveFirst(queue, 'Uphold', 'Let last month');
    await expectText(queue, 'No open reports');

    const page = await app.open('/me', signedIn(reporter));
    await expectText(page, '1,000 points');
    await expectText(page, 'Upheld');
    await press(page, 'My reports');
    for (const text of [
      'Long gone',
      /^Upheld$/,
      '+1,000 points',
      'Let last month',
    ])
      await expectText(page, text);
    await expectAccessible(page);
  });

  test('a report with a photo survives being offline, and the moderator sees the photo', async () => {
    const page = await openFilledForm(await newListing('Other photos'));
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(page, 'Choose photos'),
    ]);
    await Promise.all([
      page.waitForResponse('**/media'),
      chooser.setFiles({
        name: 'door.jpg',
        mimeType: 'image/jpeg',
        buffer: await testPhoto(),
      }),
    ]);
    await setApiReachable(page, false);
    await press(page, 'Send report');
    await expectText(page, 'You are offline');
    expect(await field(page, 'Details').inputValue()).toBe(
      'They asked for more',
    );
    await expectAccessible(page);
    await setApiReachable(page, true);
    await press(page, 'Send report');
    await expectText(page, 'Report sent');

    const queue = await app.open('/moderation', signedIn(moderator));
    await expect
      .poll(() =>
        queue
          .getByAltText('Report photo 1')
          .last()
          .evaluate((image: HTMLImageElement) => image.naturalWidth),
      )
      .toBe(64);
  });

  test('the console is closed to others', async () => {
    const page = await app.open('/moderation', signedIn(lister));
    await expectText(page, 'Only moderators can open this');
    await expectNoText(page, 'open report');
  });
});
