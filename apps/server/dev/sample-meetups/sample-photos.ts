import sharp from 'sharp';

/** The top and bottom of the sky, then the ridges from far to near. */
const PALETTES = [
  ['#5B7FB5', '#FBD3A5', '#B79AA6', '#7C7A93', '#434F66'],
  ['#6FB1E4', '#DDF0FA', '#9DBFCB', '#6C9F7B', '#2F6B47'],
  ['#A9C6D6', '#F4F1E6', '#C5CFC6', '#C79A55', '#8A5A32'],
  ['#3D4A7A', '#F59E6B', '#A56A7B', '#63496B', '#2B2B47'],
];

const RIDGE_PATHS = [
  'M0 50L18 36L30 44L52 24L70 42L88 32L120 52V90H0Z',
  'M0 58L24 50L44 60L76 44L98 56L120 50V90H0Z',
  'M0 66Q30 60 58 72T120 68V90H0Z',
];

/** Returns JPEGs of drawn landscapes. */
export function drawSamplePhotos(): Promise<Buffer[]> {
  const photos = PALETTES.map(([skyTop, skyBottom, ...ridgeColors], photoIndex) => {
    const ridges = RIDGE_PATHS.map(
      (path, index) => `<path d="${path}" fill="${ridgeColors[index]}"/>`,
    );
    const transform = photoIndex % 2 === 0 ? 'scale(1)' : 'translate(120) scale(-1 1)';
    const svg = `
      <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
        <linearGradient id="sky" x2="0" y2="0.6">
          <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
        </linearGradient>
        <rect width="120" height="90" fill="url(#sky)"/>
        <circle cx="${32 + photoIndex * 18}" cy="26" r="6" fill="#FFF6DC"/>
        <g transform="${transform}">${ridges.join('')}</g>
      </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
  });
  return Promise.all(photos);
}
