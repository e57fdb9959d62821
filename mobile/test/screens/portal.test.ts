import { addClient } from '@feenote/dev/testing/builders';
import { invite } from '@feenote/dev/testing/portal';
import { screen } from '@testing-library/react-native';

import { launch, openAt, phoneOf, seeHome } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm, server } from '../support/server';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

describe('a client’s access', () => {
  let client;
  beforeEach(async () => {
    client = await addClient(admin, { email: 'billing@norvik.example' });
  });

  function openClient() {
    return openAt(admin, `/(clients)/clients/${client.id}`);
  }

  test('an invitation offers its link to the share sheet', async () => {
    const { device } = await openClient();
    await tapThrough('Invite to portal', 'Share link');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('/portal/invite/'));
  });

  test('can be turned off', async () => {
    await invite(admin, client.id);
    await openClient();
    await tap('Turn off');

    await see('Off');
  });

  test('the form warns once the e-mail really changes', async () => {
    await invite(admin, client.id);
    await openAt(admin, `/client-form?id=${client.id}`);
    await fill('E-mail', ' Billing@Norvik.example');
    await seeNo(/ends this client’s portal access/);
    await fill('E-mail', 'accounts@norvik.example');

    await see(/ends this client’s portal access/);
  });
});

describe('an invitation’s link', () => {
  const LINK = '/portal/invite/some-token';
  const webView = async () => (await screen.findByLabelText('Web view')).props;

  test('opens the portal without signing in', async () => {
    const phone = await newPhone();
    launch(phone, LINK);

    expect((await webView()).url).toBe(phone.device.apiUrl + LINK);
  });

  test('is held to the origins that the server names', async () => {
    launch(await newPhone(), LINK);
    const { onNavigate } = await webView();

    expect(onNavigate(`${server.url}/portal`)).toBe(true);
    expect(onNavigate('https://elsewhere.example/')).toBe(false);
  });

  test('closes to Home for someone who is signed in', async () => {
    launch(await phoneOf(admin), LINK);
    await webView();
    await tap('Close');

    expect(await seeHome()).toBeVisible();
  });

  test('can be tried again once there is a signal', async () => {
    const phone = await newPhone();
    phone.setConnected(false);
    launch(phone, LINK);
    await see('The portal did not load');
    phone.setConnected(true);
    await tap('Try again');

    expect((await webView()).url).toContain(LINK);
  });
});
