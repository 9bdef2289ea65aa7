import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { PAGE_PATHS } from '@hiking/api/pages';
import { deleteAccountEndpoint } from '@hiking/api/users';
import { readSignInCode } from '../support/account';
import { findTrail } from '../support/catalog';
import { addVirtualAuthenticator } from '../support/passkeys';
import { fillField, requestSignInCode } from '../support/sign-in';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';
import { refuseRequests } from './support/requests';

const PURCHASE_URL = '**/api/purchases';

async function buySubscription(phone, nextOutcome) {
  await phone.runInSimulator(
    ({ purchaseService }, state) => purchaseService.store.setState(state),
    { nextOutcome },
  );
  await phone.tapButton(/\$0\.00/);
}

async function captureRestoreOutcome(phone, outcome, name) {
  await phone.tapButton(phone.t('premium:restore'));
  await phone.getText(phone.t(`premium:outcomes.${outcome}.title`)).waitFor();
  await captureScreen(phone, name);
  await phone.tapButton(phone.t('actions.ok'));
}

async function signInSecondPhone({ api, user }) {
  await api.request(requestSignInCodeEndpoint, { body: user });
  const body = { ...user, code: await readSignInCode(user.email), deviceName: 'Sample phone' };
  await api.request(verifySignInCodeEndpoint, { body });
}

test('paywall', async ({ hiker }) => {
  const { t } = hiker;

  await hiker.openScreen('Paywall');
  await captureScreen(hiker, 'paywall');
  await hiker.getText(t('premium:features.preview3d.benefit')).scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'paywall-benefits');
  await hiker.tapButton(t('actions.close'));

  await hiker.openScreen('Paywall', { reachedLimit: 'plant' });
  await captureScreen(hiker, 'paywall-limit');

  await hiker.setOnline(false);
  await captureScreen(hiker, 'paywall-offline');
  await hiker.setOnline(true);

  for (const outcome of ['pending', 'failed']) {
    await buySubscription(hiker, outcome);
    await captureScreen(hiker, `paywall-${outcome}`);
    await hiker.tapButton(t('actions.ok'));
  }
  await buySubscription(hiker, 'purchased');
  await captureScreen(hiker, 'paywall-member');
});

test('paywall after a store or server failure', async ({ hiker }) => {
  const { t } = hiker;
  await hiker.runInSimulator(({ purchaseService }) => {
    purchaseService.fetchOffer = () => Promise.reject(new Error('The store has no account'));
  });
  await hiker.openScreen('Paywall');
  await captureScreen(hiker, 'paywall-no-price');
  await hiker.runInSimulator(({ purchaseService }) => delete purchaseService.fetchOffer);
  await hiker.tapButton(t('actions.retry'));

  await captureRestoreOutcome(hiker, 'notFound', 'paywall-not-found');
  await hiker.runInSimulator(({ purchaseService }) => purchaseService.addSubscription());
  await refuseRequests(hiker, PURCHASE_URL, 500, 'internal');
  await captureRestoreOutcome(hiker, 'unconfirmed', 'paywall-unconfirmed');
  await refuseRequests(hiker, PURCHASE_URL, 409, 'conflict');
  await captureRestoreOutcome(hiker, 'otherAccount', 'paywall-other-account');
  await refuseRequests(hiker, PURCHASE_URL, 422, 'purchaseInvalid');
  await captureRestoreOutcome(hiker, 'refused', 'paywall-refused');
});

test('account', async ({ hiker }) => {
  const { account, t } = hiker;
  await addVirtualAuthenticator(hiker);
  await signInSecondPhone(account);

  await hiker.openScreen('Settings');
  await captureScreen(hiker, 'account-settings-top');
  await hiker.getText(t('settings:permissions.camera.purpose')).scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'account-settings-privacy');

  await hiker.setOnline(false);
  await hiker.openScreen('Passkeys');
  await captureScreen(hiker, 'account-passkeys-offline');
  await hiker.setOnline(true);
  await captureScreen(hiker, 'account-passkeys-empty');
  await hiker.tapButton(t('account:passkeys.add'));
  await hiker.getText('Browser preview').waitFor();
  await hiker.getText(t('account:passkeys.results.added')).waitFor({ state: 'hidden' });
  await captureScreen(hiker, 'account-passkeys');

  await hiker.setOnline(false);
  await hiker.openScreen('Devices');
  await captureScreen(hiker, 'account-devices-offline');
  await hiker.setOnline(true);
  await captureScreen(hiker, 'account-devices');

  await hiker.openScreen('DeleteAccount');
  await captureScreen(hiker, 'account-deletion');
  await hiker.tapButton(t('account:deletion.action'));
  await captureScreen(hiker, 'account-deletion-confirmation');
  await hiker.tapButton(t('account:deletion.confirmAction'));
  await captureScreen(hiker, 'account-deleted');

  await hiker.tapButton(t('actions.ok'));
  await hiker.tapButton(t('onboarding:welcome.continueWithEmail'));
  await fillField(hiker, 'onboarding:code.label', await requestSignInCode(hiker));
  await fillField(hiker, 'onboarding:displayName.label', 'Hiker A');
  await hiker.tapButton(t('actions.continue'));
  await captureScreen(hiker, 'account-passkey-offer');
});

test('web pages', async ({ hiker }) => {
  const { account, page } = hiker;
  for (const path of [PAGE_PATHS.privacy, PAGE_PATHS.accountDeletion]) {
    await page.goto(`${path}?lang=${account.user.lang}`);
    hiker.pendingRequests.clear();
    await captureScreen(hiker, `account-web-${path.slice(1)}`);
  }
});

test('account deleted on another device', async ({ hiker }) => {
  const { account, t } = hiker;
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await hiker.openTab(t('navigation.hike'));
  await hiker.tapButton(t('recording:actions.start'));
  await hiker.getButton(t('recording:actions.stop')).waitFor();
  await hiker.walkPolyline(trail.polyline.slice(0, 20), { speedMps: 1, fixIntervalSec: 15 });
  await account.api.request(deleteAccountEndpoint, {});
  await hiker.tapButton(t('recording:actions.stop'));
  await hiker.tapButton(t('recording:finishDialog.save'));
  await hiker.tapButton(t('actions.back'));
  await hiker.openTab(t('navigation.records'));
  await captureScreen(hiker, 'account-deleted-elsewhere-bar');

  await hiker.tapButton(new RegExp(t('account:deletedElsewhere.title')));
  await captureScreen(hiker, 'account-deleted-elsewhere');
  await hiker.tapButton(t('account:deletedElsewhere.erase'));
  await captureScreen(hiker, 'account-deleted-elsewhere-confirmation');
  await hiker.tapButton(t('account:deletion.confirmAction'));
  await captureScreen(hiker, 'account-deleted-elsewhere-notice');
});
