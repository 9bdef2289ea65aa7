// The moisture codes of the Canadian Forest Fire Weather Index System. The coefficients are
// empirical (Van Wagner and Pickett, Forestry Technical Report 33, 1985).
import { getDayLengthFactor, getEffectiveDayLength } from './day-length';

/** Higher is drier. */
export interface MoistureCodes {
  /** Fine Fuel Moisture Code: surface litter, which dries in hours. */
  ffmc: number;
  /** Duff Moisture Code: the loose organic layer, which dries in weeks. */
  dmc: number;
  /** Drought Code: the deep organic layer, which dries in months. */
  dc: number;
}

/** The weather at local noon, with the rain of the preceding 24 hours. `month` is 1 to 12. */
export interface FireWeather {
  temperatureC: number;
  humidityPercent: number;
  windKmPerHour: number;
  rainMm: number;
  lat: number;
  month: number;
}

export const START_MOISTURE_CODES: MoistureCodes = { ffmc: 85, dmc: 6, dc: 15 };

const FFMC_SCALE = 147.27723;
const MAX_FINE_FUEL_MOISTURE = 250;

export function toFineFuelMoisture(ffmc: number): number {
  return (FFMC_SCALE * (101 - ffmc)) / (59.5 + ffmc);
}

function addRainToFineFuel(moisture: number, rainMm: number): number {
  const netRainMm = rainMm - 0.5;
  if (netRainMm <= 0) return moisture;
  const absorbed =
    42.5 * netRainMm * Math.exp(-100 / (251 - moisture)) * (1 - Math.exp(-6.93 / netRainMm));
  const saturationTerm = 0.0015 * Math.max(0, moisture - 150) ** 2 * Math.sqrt(netRainMm);
  return Math.min(MAX_FINE_FUEL_MOISTURE, moisture + absorbed + saturationTerm);
}

/** Returns the moisture after a day of drying or wetting toward equilibrium with the air. */
function equilibrateFineFuel(moisture: number, weather: FireWeather): number {
  const { temperatureC, humidityPercent: humidity, windKmPerHour } = weather;
  const temperatureTerm = 0.18 * (21.1 - temperatureC) * (1 - Math.exp(-0.115 * humidity));
  const saturationTerm = Math.exp((humidity - 100) / 10);
  const dryingEquilibrium = 0.942 * humidity ** 0.679 + 11 * saturationTerm + temperatureTerm;
  const wettingEquilibrium = 0.618 * humidity ** 0.753 + 10 * saturationTerm + temperatureTerm;

  function approachEquilibrium(equilibrium: number, humidityRatio: number): number {
    const baseRate =
      0.424 * (1 - humidityRatio ** 1.7) +
      0.0694 * Math.sqrt(windKmPerHour) * (1 - humidityRatio ** 8);
    const rate = baseRate * 0.581 * Math.exp(0.0365 * temperatureC);
    return equilibrium + (moisture - equilibrium) * 10 ** -rate;
  }

  if (moisture > dryingEquilibrium) return approachEquilibrium(dryingEquilibrium, humidity / 100);
  if (moisture >= wettingEquilibrium) return moisture;
  return approachEquilibrium(wettingEquilibrium, 1 - humidity / 100);
}

function computeFfmc(previousFfmc: number, weather: FireWeather): number {
  const moistureAfterRain = addRainToFineFuel(toFineFuelMoisture(previousFfmc), weather.rainMm);
  const moisture = equilibrateFineFuel(moistureAfterRain, weather);
  return Math.min(101, (59.5 * (MAX_FINE_FUEL_MOISTURE - moisture)) / (FFMC_SCALE + moisture));
}

function getDuffRainSlope(dmc: number): number {
  if (dmc <= 33) return 100 / (0.5 + 0.3 * dmc);
  return dmc <= 65 ? 14 - 1.3 * Math.log(dmc) : 6.2 * Math.log(dmc) - 17.2;
}

function addRainToDmc(dmc: number, rainMm: number): number {
  if (rainMm <= 1.5) return dmc;
  const netRainMm = 0.92 * rainMm - 1.27;
  const previousMoisture = 20 + 280 / Math.exp(0.023 * dmc);
  const moisture =
    previousMoisture + (1000 * netRainMm) / (48.77 + getDuffRainSlope(dmc) * netRainMm);
  return Math.max(0, 43.43 * (5.6348 - Math.log(moisture - 20)));
}

function computeDmc(previousDmc: number, weather: FireWeather): number {
  const { temperatureC, humidityPercent, rainMm, lat, month } = weather;
  const dryingRate = 1.894e-4 * Math.max(0, temperatureC + 1.1) * (100 - humidityPercent);
  return addRainToDmc(previousDmc, rainMm) + dryingRate * getEffectiveDayLength(lat, month);
}

function addRainToDc(dc: number, rainMm: number): number {
  if (rainMm <= 2.8) return dc;
  const moisture = 800 * Math.exp(-dc / 400) + 3.937 * (0.83 * rainMm - 1.27);
  return Math.max(0, 400 * Math.log(800 / moisture));
}

function computeDc(previousDc: number, { temperatureC, rainMm, lat, month }: FireWeather): number {
  const evapotranspiration =
    0.36 * Math.max(0, temperatureC + 2.8) + getDayLengthFactor(lat, month);
  return addRainToDc(previousDc, rainMm) + Math.max(0, evapotranspiration) / 2;
}

/** Returns the codes of the day after `previous`. */
export function advanceMoistureCodes(previous: MoistureCodes, weather: FireWeather): MoistureCodes {
  return {
    ffmc: computeFfmc(previous.ffmc, weather),
    dmc: computeDmc(previous.dmc, weather),
    dc: computeDc(previous.dc, weather),
  };
}
