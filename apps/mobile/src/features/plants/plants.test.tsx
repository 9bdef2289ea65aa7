import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { storePhotoEndpoint } from '@hiking/api/photos';
import {
  deletePlantEndpoint,
  identifyPlantEndpoint,
  savePlantEndpoint,
  updatePlantEndpoint,
} from '@hiking/api/plants';
import { LANGUAGES } from '@hiking/domain/locale';
import { PLANT_DISCLAIMER } from '@hiking/domain/plant';
import { buildPlantMatch } from '@hiking/domain/test/plant';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import {
  buildServerPlant,
  createPlantTestServices,
  IDENTIFICATION,
  launchPlantPhone,
  setChanges,
} from '../../../test/plant-phone';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { enterText, pressButton } from '../../../test/user-actions';
import { PlantCameraScreen } from './camera/PlantCameraScreen';
import { PlantsScreen } from './collection/PlantsScreen';
import { createPlantSearch } from './collection/search-plants';
import { MatchDescription } from './detail/MatchDescription';
import { PlantDetailScreen } from './detail/PlantDetailScreen';
import { PlantEditScreen } from './detail/PlantEditScreen';
import { PlantResultScreen } from './detail/PlantResultScreen';

describe('a scan', () => {
  test('stays a draft until it is saved', async () => {
    const phone = await launchPlantPhone();

    const plant = await phone.scanPlant();
    await phone.connect();

    expect(plant).toMatchObject({ isDraft: true, identification: IDENTIFICATION });
    expect(phone.listBodies(savePlantEndpoint)).toEqual([]);
  });

  test('is sent with its hike when it is saved', async () => {
    const phone = await launchPlantPhone();
    const recordId = randomUUID();

    await phone.addPlant({ recordId });

    expect(phone.listBodies(savePlantEndpoint)).toMatchObject([{ ...IDENTIFICATION, recordId }]);
  });

  test.each([
    ['plantNotIdentified', 'unidentified'],
    ['plantModelUnavailable', 'unavailable'],
    ['unsupportedMediaType', 'invalidPhoto'],
    ['quotaExceeded', 'limitReached'],
    ['internal', 'waiting'],
    ['unauthorized', 'waiting'],
  ])('maps error code %s to status %s', async (code, expectedStatus) => {
    const phone = await launchPlantPhone();
    phone.refuseScans(code);

    expect((await phone.scanPlant()).status).toBe(expectedStatus);
  });

  test('refuses an oversized photo before any upload', async () => {
    const phone = await launchPlantPhone();

    await expect(phone.startScan({ byteCount: 40_000_000 })).rejects.toMatchObject({
      code: 'payloadTooLarge',
    });
    expect(phone.listBodies(storePhotoEndpoint)).toEqual([]);
  });

  test('is saved to the collection when the app is killed on its result', async () => {
    const phone = await launchPlantPhone();
    const { id } = await phone.scanPlant();

    const relaunchedPhone = await phone.relaunch();

    expect(await relaunchedPhone.waitForPlant(id, ({ isDraft }) => !isDraft)).toMatchObject({
      status: 'identified',
    });
  });
});

describe('a photo taken offline', () => {
  async function scanOffline() {
    const phone = await launchPlantPhone();
    phone.server.isReachable = false;
    return { phone, plantId: (await phone.scanPlant()).id };
  }

  test('is identified and backed up with its note after a relaunch', async () => {
    const { phone, plantId } = await scanOffline();
    await phone.repository.editPlant(plantId, { note: 'On the ridge' });

    await (await phone.relaunch()).connect();

    expect(phone.listBodies(savePlantEndpoint)).toMatchObject([
      { species: 'Acer palmatum', note: 'On the ridge' },
    ]);
  });

  async function scanAtFreeLimit() {
    const { phone, plantId } = await scanOffline();
    phone.refuseScans('quotaExceeded');
    await phone.connect();
    await phone.setScanCount(3);
    return { phone, plantId };
  }

  test('stays in the collection at the free limit', async () => {
    const { phone, plantId } = await scanAtFreeLimit();

    expect(await phone.repository.findPlant(plantId)).toMatchObject({
      status: 'limitReached',
      isDraft: false,
    });
  });

  test('is identified when the free limit resets', async () => {
    const { phone, plantId } = await scanAtFreeLimit();
    phone.server.setHandler(identifyPlantEndpoint, () => IDENTIFICATION);

    await phone.setScanCount(0);

    expect(await phone.waitForPlant(plantId, ({ identification }) => identification)).toMatchObject(
      { status: 'identified' },
    );
  });

  test('uses no scan when it is deleted first', async () => {
    const { phone, plantId } = await scanOffline();

    await phone.repository.deletePlant(plantId);
    await phone.connect();

    expect(phone.listBodies(identifyPlantEndpoint)).toEqual([]);
  });
});

describe('a pull', () => {
  test('restores the collection on a new phone', async () => {
    const services = createPlantTestServices();
    const plant = buildServerPlant();
    setChanges(services.server, { plants: [plant] });

    const phone = await launchPlantPhone(services);

    expect(await phone.repository.findPlant(plant.id)).toMatchObject({
      customName: 'From the server',
      identification: IDENTIFICATION,
    });
  });

  test('keeps an unsent edit and adopts the other fields', async () => {
    const phone = await launchPlantPhone();
    const plantId = await phone.addPlant();
    phone.server.setHandler(updatePlantEndpoint, () => new ApiError('internal', 'Failed'));
    await phone.repository.editPlant(plantId, { note: 'Unsent' });

    setChanges(phone.server, { plants: [buildServerPlant(plantId)] });
    await phone.synchronize();

    expect(await phone.repository.findPlant(plantId)).toMatchObject({
      customName: 'From the server',
      note: 'Unsent',
    });
  });

  test('does not restore a plant whose deletion is unsent', async () => {
    const phone = await launchPlantPhone();
    const plantId = await phone.addPlant();
    phone.server.setHandler(deletePlantEndpoint, () => new ApiError('internal', 'Failed'));
    await phone.repository.deletePlant(plantId);

    setChanges(phone.server, { plants: [buildServerPlant(plantId)] });
    await phone.synchronize();

    expect(await phone.repository.findPlant(plantId)).toBeNull();
  });

  test("applies another phone's deletion despite an unsent edit", async () => {
    const phone = await launchPlantPhone();
    const plantId = await phone.addPlant();
    phone.server.setHandler(updatePlantEndpoint, () => new ApiError('internal', 'Failed'));
    await phone.repository.editPlant(plantId, { note: 'Unsent' });

    setChanges(phone.server, { deletedPlantIds: [plantId] });
    await phone.synchronize();

    expect(await phone.repository.findPlant(plantId)).toBeNull();
  });
});

describe('search', () => {
  const maple = {
    customName: 'Temple tree',
    note: 'Beside the gate',
    identification: IDENTIFICATION,
  };
  const searchPlants = createPlantSearch([
    maple,
    { customName: '', note: '', identification: null },
  ]);

  test.each(['MAPLE', 'palm', '단푸', 'もみじ', 'gate temple'])('finds a plant by %s', (query) => {
    expect(searchPlants(query)).toEqual([maple]);
  });

  test('requires every word of the query', () => {
    expect(searchPlants('maple river')).toEqual([]);
  });
});

describe('a result', () => {
  async function renderMatch(match) {
    const services = createTestServices();
    const { runtime } = await renderSignedIn(
      <MatchDescription match={match} customName="" />,
      services,
    );
    const setLanguage = (language) =>
      act(() => runtime.preferences.updatePreferences({ language }));
    return { services, setLanguage };
  }

  test.each(LANGUAGES)('shows and speaks the disclaimer in %s', async (language) => {
    const { services, setLanguage } = await renderMatch(buildPlantMatch('Bellis perennis'));
    await setLanguage(language);

    await pressButton({ en: 'Read aloud', ko: '설명 듣기', ja: '説明を読み上げる' }[language]);

    expect(screen.getByText(PLANT_DISCLAIMER[language])).toBeOnTheScreen();
    expect(services.speechSynthesizer.utterances.at(-1).text).toContain(PLANT_DISCLAIMER[language]);
  });

  test('explains how to install a missing voice', async () => {
    const { services } = await renderMatch(IDENTIFICATION);
    services.speechSynthesizer.voiceLanguages = [];

    await pressButton('Read aloud');

    expect(await screen.findByText(/^Add one in your phone’s settings/)).toBeOnTheScreen();
  });

  test('follows a language change without a connection', async () => {
    const { setLanguage } = await renderMatch(IDENTIFICATION);

    await setLanguage('ko');

    expect(screen.getByRole('heading', { name: '단풍나무' })).toBeOnTheScreen();
  });

  test('warns of a toxic runner-up', async () => {
    await renderMatch(buildPlantMatch('Bellis perennis', { runnerUpGenera: ['Aconitum'] }));

    expect(screen.getByText('It could also be a toxic plant: Monkshood.')).toBeOnTheScreen();
  });

  test('does not call a sample a likely match', async () => {
    await renderMatch(buildPlantMatch('Ranunculus acris', { isSample: true }));

    expect(screen.getByText('Sample result')).toBeOnTheScreen();
    expect(screen.queryByText('Likely match')).toBeNull();
  });
});

describe('the screens', () => {
  const Stack = createNativeStackNavigator();

  async function scanLibraryPhoto() {
    const services = createPlantTestServices();
    const path = `${services.fileSystem.cacheDirectory}/plant.jpg`;
    await services.fileSystem.writeText(path, 'JPEG');
    services.photoPicker.selectedPhotos = [{ path, byteCount: 4, widthPx: 1, heightPx: 1 }];
    services.permissionService.setStatus('camera', 'blocked');
    await renderSignedIn(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Plants" component={PlantsScreen} />
        <Stack.Screen name="PlantCamera" component={PlantCameraScreen} />
        <Stack.Screen name="PlantResult" component={PlantResultScreen} />
        <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
        <Stack.Screen name="PlantEdit" component={PlantEditScreen} />
      </Stack.Navigator>,
      services,
    );
    await pressButton('Scan a plant');
    await pressButton('Choose from library');
    await screen.findByRole('heading', { name: 'Japanese maple' });
  }

  test('discard a result after a confirmation', async () => {
    await scanLibraryPhoto();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('What’s growing on your trail?')).toBeOnTheScreen();
  });

  test('rename a saved plant', async () => {
    await scanLibraryPhoto();
    await pressButton('Save to collection');
    await pressButton(/^Japanese maple, /);

    await pressButton('Add a note');
    await enterText('Name', 'Temple tree');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Temple tree' })).toBeOnTheScreen();
  });
});
