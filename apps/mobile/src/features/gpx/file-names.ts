import type { HikeRecord } from '@hiking/domain/record';

/** Keeps a name of four-byte characters, with its date and suffix, under 255 bytes. */
const MAX_STEM_CHARACTER_COUNT = 56;

/** Returns `title` without the characters that a common file system or a file URI reserves. */
export function toFileStem(title: string): string {
  const stem = title.replace(/[\s\\/:*?"<>|#%]+/g, ' ').replace(/^[. ]+/, '');
  return [...stem].slice(0, MAX_STEM_CHARACTER_COUNT).join('').trim() || 'track';
}

export function getRecordFileStem({ startDate, title }: HikeRecord): string {
  return startDate === null ? toFileStem(title) : `${startDate} ${toFileStem(title)}`;
}

/** Returns a file name that is not in `usedNames`, ignoring case, and adds it to them. */
export function reserveFileName(stem: string, usedNames: Set<string>): string {
  let fileName = `${stem}.gpx`;
  for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber++) {
    fileName = `${stem} (${copyNumber}).gpx`;
  }
  usedNames.add(fileName.toLowerCase());
  return fileName;
}
