import { utimes } from 'node:fs/promises';
import { ApiError } from '@hiking/api/errors';
import { getAreaForecastEndpoint, getMountainForecastEndpoint } from '@hiking/api/weather';
import { buildForecast } from '@hiking/domain/test/weather';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { readStoredForecast, storeForecast } from './forecast-storage';
import { StartByNotice } from './StartByNotice';
import { WeatherChip } from './WeatherChip';
import { WeatherSection } from './WeatherSection';

const MOUNTAIN = { id: 'bukhansan', lat: 37.6587, lon: 126.978 };
const TARGET = { mountainId: MOUNTAIN.id };

/** The clock is at 09:00 on Saturday 10 October in Seoul. Sunday's forecast is 12 mm of rain. */
function createScenario() {
  const server = new FakeApiServer();
  const services = createTestServices({ fetch: server.fetch });
  const forecast = buildForecast(services.clock.getTimeMs() - 3 * HOUR_MS, (stepIndex) =>
    stepIndex === 5 ? { condition: 'rain', rainMm: 12 } : {},
  );
  const renderSection = () =>
    renderSignedIn(<WeatherSection mountain={MOUNTAIN} shelterCount={2} />, services);
  return { server, services, forecast, renderSection };
}

describe('WeatherSection', () => {
  test('shows seven days', async () => {
    const { server, forecast, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));

    await renderSection();

    expect(await screen.findAllByRole('radio')).toHaveLength(7);
  });

  test.each([
    ['the source and the age', /Test provider · updated 3\sh ago/],
    ['that the fire risk is an estimate', /estimated from weather, not an official warning/],
  ])('shows %s', async (_description, expectedText) => {
    const { server, forecast, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));

    await renderSection();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the figures of the pressed day', async () => {
    const { server, forecast, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));
    await renderSection();

    fireEvent.press(await screen.findByRole('radio', { name: /^Sun, Rain/ }));

    expect(screen.getByLabelText('Rain: 12 mm')).toBeOnTheScreen();
  });

  test('stores the forecast that it shows', async () => {
    const { server, services, forecast, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));

    await renderSection();
    await screen.findAllByRole('radio');

    expect(await readStoredForecast(services.fileSystem, TARGET)).toHaveProperty(
      'days',
      forecast.days,
    );
  });

  test('shows the remaining days of the stored forecast offline', async () => {
    const { services, forecast, renderSection } = createScenario();
    await storeForecast(services.fileSystem, TARGET, forecast);
    services.clock.advanceTime(5 * DAY_MS);
    services.networkMonitor.setOnline(false);

    await renderSection();

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
  });

  test('shows the sunset offline with no stored forecast', async () => {
    const { services, renderSection } = createScenario();
    services.networkMonitor.setOnline(false);

    await renderSection();

    expect(await screen.findByText('No saved forecast')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunset: 18:0\d$/)).toBeOnTheScreen();
  });

  test('shows a notice when the region has no forecast', async () => {
    const { server, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast: null }));

    await renderSection();

    expect(await screen.findByText('Not available in this region')).toBeOnTheScreen();
  });

  test('loads the forecast on retry after an outage', async () => {
    const { server, forecast, renderSection } = createScenario();
    server.setHandler(getMountainForecastEndpoint, () => new ApiError('unavailable', 'Outage'));
    await renderSection();
    await screen.findByText('Couldn’t load the forecast');
    server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));

    fireEvent.press(screen.getByRole('button'));

    expect(await screen.findAllByRole('radio')).toHaveLength(7);
  });
});

test('WeatherChip labels sample weather', async () => {
  const { server, services, forecast } = createScenario();
  server.setHandler(getAreaForecastEndpoint, () => ({ forecast: { ...forecast, isSample: true } }));

  await renderSignedIn(<WeatherChip position={MOUNTAIN} />, services);

  expect(
    await screen.findByRole('button', { name: /Clear, 10°, Sample, Sunset 18:0/ }),
  ).toBeOnTheScreen();
});

test("StartByNotice shows the time in the trail's time zone", async () => {
  const { services } = createScenario();

  await renderSignedIn(<StartByNotice position={MOUNTAIN} durationMin={210} />, services);

  expect(await screen.findByText('Start by 13:30 to be back before sunset.')).toBeOnTheScreen();
});

test('storeForecast removes forecasts that were stored long ago', async () => {
  const {
    services: { fileSystem },
    forecast,
  } = createScenario();
  await storeForecast(fileSystem, TARGET, forecast);
  const [oldFile] = await fileSystem.listDirectory(`${fileSystem.documentDirectory}/forecasts`);
  await utimes(oldFile.path, 0, 0);

  await storeForecast(fileSystem, { mountainId: 'dobongsan' }, forecast);

  expect(await readStoredForecast(fileSystem, TARGET)).toBeNull();
});
