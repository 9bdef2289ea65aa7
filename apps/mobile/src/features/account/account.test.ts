import { renewSessionEndpoint, signOutEndpoint } from '@hiking/api/auth';
import { ApiError, NetworkError } from '@hiking/api/errors';
import {
  deleteAccountEndpoint,
  getAccountStatusEndpoint,
  updateProfileEndpoint,
} from '@hiking/api/users';
import { waitFor } from '@testing-library/react-native/pure';
import { AccountPhone } from '../../../test/account-phone';
import { buildUser } from '../../../test/test-session';
import { getAccountDirectory } from '../../database/account-directory';
import { openAccountDatabase } from '../../database/open-account-database';
import { plantsTable } from '../plants/storage/tables';
import { SESSION_STORAGE_KEY } from '../session/session-store';
import { deleteAccount } from './account-deletion';

const user = buildUser();

let phone;

beforeEach(() => {
  phone = new AccountPhone();
});

const readKeychain = () => phone.services.secureStorage.getItem(SESSION_STORAGE_KEY);

describe('session', () => {
  test('renews an old token without restarting the account', async () => {
    phone.server.setHandler(renewSessionEndpoint, () => ({ sessionToken: 'token-a2' }));
    phone.setOnline(false);
    await phone.signIn();
    const { account } = phone;

    phone.setOnline(true);

    await waitFor(() => expect(phone.session.token).toBe('token-a2'));
    expect(phone.account).toBe(account);
  });

  test('revokes an offline sign-out after a restart', async () => {
    phone.server.setHandler(signOutEndpoint, () => undefined);
    phone.setOnline(false);
    await phone.signIn();
    await phone.runtime.session.endSession();
    await phone.launchApp();

    phone.setOnline(true);

    await waitFor(() =>
      expect(phone.server.getRequests(signOutEndpoint)).toMatchObject([{ token: 'token-a' }]),
    );
  });

  test.each([
    ['revokes', undefined],
    ['no longer knows', new ApiError('unauthorized', 'Revoked')],
  ])('removes a token from the keychain when the server %s it', async (_name, response) => {
    phone.server.setHandler(signOutEndpoint, () => response);
    await phone.signIn();

    await phone.runtime.session.endSession();

    await waitFor(async () => expect(await readKeychain()).not.toContain('token-a'));
  });

  test('sends a ranking choice that was made offline', async () => {
    phone.server.setHandler(updateProfileEndpoint, ({ body }) => ({ ...user, ...body }));
    phone.setOnline(false);
    await phone.signIn();
    await phone.runtime.session.editProfile({ isRankingVisible: true });

    phone.setOnline(true);

    await waitFor(() =>
      expect(phone.session).toMatchObject({ unsentFields: [], user: { isRankingVisible: true } }),
    );
  });
});

describe('deletion', () => {
  const ALL_DATA = [true, true, true];
  const NO_DATA = [false, false, false];

  function getPrivatePaths({ fileSystem }) {
    return [
      `${getAccountDirectory(fileSystem, user.id)}/track`,
      `${fileSystem.cacheDirectory}/exports/hike.gpx`,
    ];
  }

  async function checkLocalData() {
    const { createDatabaseAdapter, fileSystem } = phone.services;
    const value = await openAccountDatabase(user.id, createDatabaseAdapter).localStorage.get('key');
    return Promise.all([
      value !== undefined,
      ...getPrivatePaths(phone.services).map((path) => fileSystem.exists(path)),
    ]);
  }

  async function writePrivateFiles() {
    for (const path of getPrivatePaths(phone.services))
      await phone.services.fileSystem.writeText(path, 'text');
  }

  function refuseSession(accountStatus) {
    phone.server.setHandler(deleteAccountEndpoint, () => new ApiError('unauthorized', 'Revoked'));
    phone.server.setHandler(getAccountStatusEndpoint, () => accountStatus);
  }

  beforeEach(async () => {
    phone.server.setHandler(deleteAccountEndpoint, () => undefined);
    await phone.signIn();
    await phone.account.database.localStorage.set('key', 'value');
    await writePrivateFiles();
  });

  test('erases the database, the files and the cache', async () => {
    await deleteAccount(phone.runtime);

    expect(await checkLocalData()).toEqual(NO_DATA);
  });

  test('erases at the next launch what was written late', async () => {
    await deleteAccount(phone.runtime);
    await writePrivateFiles();

    await phone.launchApp();

    expect(await checkLocalData()).toEqual(NO_DATA);
    expect(await readKeychain()).not.toContain(user.id);
  });

  test('erases nothing when the server is unreachable', async () => {
    phone.setOnline(false);

    await expect(deleteAccount(phone.runtime)).rejects.toThrow(NetworkError);

    expect(await checkLocalData()).toEqual(ALL_DATA);
  });

  test('erases nothing when only the session is revoked', async () => {
    refuseSession({ isDeleted: false });

    await expect(deleteAccount(phone.runtime)).rejects.toHaveProperty('code', 'unauthorized');

    expect(await checkLocalData()).toEqual(ALL_DATA);
  });

  test('erases an account that the server has already deleted', async () => {
    refuseSession({ isDeleted: true });

    await deleteAccount(phone.runtime);

    expect(await checkLocalData()).toEqual(NO_DATA);
  });

  describe('on another device', () => {
    const DELETED_STATUS = { isDeleted: true, hasDeletionRecord: true };

    async function receiveAccountStatus(accountStatus) {
      refuseSession(accountStatus);
      await phone.runtime.session.expireToken('token-a');
      await phone.account.deletionMonitor.checkAccount();
    }

    function startRecording() {
      const { recordingRepository } = phone.account.records;
      return recordingRepository.createRecording({ trailId: null, startedAt: 0 });
    }

    async function finishRecording() {
      const { recordingRepository } = phone.account.records;
      await recordingRepository.finishRecording(await startRecording(), 1000);
      await phone.account.outbox.flush();
    }

    function saveUnidentifiedPlant() {
      const plant = { id: 'plant-a', status: 'unidentified', identification: null, isDraft: false };
      return phone.account.database.write((transaction) =>
        transaction.insertRow(plantsTable, plant),
      );
    }

    test('erases the copy when the server has a deletion record', async () => {
      await receiveAccountStatus(DELETED_STATUS);

      expect(await checkLocalData()).toEqual(NO_DATA);
    });

    test('repeats a failed check on reconnection', async () => {
      phone.setOnline(false);
      await receiveAccountStatus(DELETED_STATUS);

      phone.setOnline(true);

      await waitFor(async () => expect(await checkLocalData()).toEqual(NO_DATA));
    });

    test.each([
      ['a revoked session', { isDeleted: false, hasDeletionRecord: false }],
      ['a database that lacks the account', { isDeleted: true, hasDeletionRecord: false }],
      ['a server without deletion records', { isDeleted: true }],
    ])('erases nothing for %s', async (_name, accountStatus) => {
      await receiveAccountStatus(accountStatus);

      expect(await checkLocalData()).toEqual(ALL_DATA);
      expect(phone.session.isDeleted).toBe(false);
    });

    test.each([
      ['a recording in progress', startRecording],
      ['a hike that is not backed up', finishRecording],
      ['an unidentified plant', saveUnidentifiedPlant],
    ])('leaves the erasure to the user when the phone has %s', async (_name, createContent) => {
      await createContent();

      await receiveAccountStatus(DELETED_STATUS);

      expect(await checkLocalData()).toEqual(ALL_DATA);
      expect(phone.session.isDeleted).toBe(true);
    });
  });
});
