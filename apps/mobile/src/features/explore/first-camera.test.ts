import { buildMountain, buildMountainIndex, buildTrail } from '@hiking/domain/test/catalog';
import { MountainLookup } from '../catalog/mountain-lookup';
import { chooseFirstCamera } from './first-camera';

const mountain = buildMountain();
const trail = buildTrail();

describe('chooseFirstCamera', () => {
  const savedCamera = { center: { lat: 36.5, lon: 131 }, zoom: 9 };
  const peakWithoutTrails = buildMountain({ id: 'alpine', lat: 46, lon: 8 });
  const alpinePosition = { lat: 46.1, lon: 8 };

  test.each([
    ['a mountain with trails without a position', null, null, mountain],
    ['a nearby mountain that has no trails', alpinePosition, null, peakWithoutTrails],
    ['the saved camera within 100 km of the user', mountain, savedCamera, savedCamera.center],
    [
      'a nearby mountain when the saved camera is distant',
      alpinePosition,
      savedCamera,
      peakWithoutTrails,
    ],
    [
      'the saved camera when no mountain is near',
      { lat: 0, lon: 0 },
      savedCamera,
      savedCamera.center,
    ],
  ])('centers %s', async (_title, userPosition, camera, { lat, lon }) => {
    const index = buildMountainIndex([peakWithoutTrails, mountain], { trails: [trail] });
    const options = { userPosition, savedCamera: camera, regionCode: 'US' };

    expect(chooseFirstCamera(await MountainLookup.create(index), options).center).toEqual({
      lat,
      lon,
    });
  });
});
