import { buildForecast } from '@hiking/domain/test/weather';
import { DAY_MS } from '@hiking/domain/time';
import { WEATHER_CONDITIONS } from '@hiking/domain/weather';
import { captureScreen, test } from './support/fixtures';

function getSevereWeather(stepIndex) {
  const dayIndex = Math.floor(stepIndex / 4);
  return {
    condition: WEATHER_CONDITIONS[dayIndex + 1],
    temperatureC: -12 - 3 * (stepIndex % 4),
    humidityPercent: 15,
    windMps: 22,
    rainMm: dayIndex > 3 ? 4 : 0,
  };
}

async function captureMountain(hiker, mountainId, name) {
  await hiker.openScreen('MountainDetail', { mountainId });
  await hiker
    .getText(hiker.t('weather:sunrise'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(hiker, name);
}

test('weather states', async ({ hiker }) => {
  const stubForecastResponse = (mountainId, response) =>
    hiker.page.route(`**/api/mountains/${mountainId}/forecast`, (route) => route.fulfill(response));

  await captureScreen(hiker, 'weather-chip');
  await hiker.page.getByRole('button', { name: hiker.t('weather:areaTitle') }).click();
  await captureScreen(hiker, 'weather-area');
  await hiker.page
    .getByRole('dialog')
    .getByRole('button', { name: hiker.t('common:actions.close') })
    .last()
    .click();

  await captureMountain(hiker, 'bukhansan', 'weather-summit');

  const forecast = buildForecast(Date.now() - 2 * DAY_MS, getSevereWeather);
  await stubForecastResponse('seoraksan', { json: { forecast } });
  await captureMountain(hiker, 'seoraksan', 'weather-severe-outdated');

  await stubForecastResponse('coma-pedrosa', { json: { forecast: null } });
  await captureMountain(hiker, 'coma-pedrosa', 'weather-not-covered');

  await stubForecastResponse('dobongsan', { status: 503 });
  await captureMountain(hiker, 'dobongsan', 'weather-failed');

  await hiker.page.route('**/api/mountains/daedunsan{,/forecast}', (route) =>
    hiker.pendingRequests.delete(route.request()),
  );
  await captureMountain(hiker, 'daedunsan', 'weather-loading');

  await hiker.setOnline(false);
  await captureMountain(hiker, 'hallasan', 'weather-offline');
});
