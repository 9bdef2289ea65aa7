import { getLocalizedName } from '@hiking/domain/locale';
import { estimateSpeechDurationSec } from '@hiking/domain/speech';
import { getPassingTimeSec, type FlightTiming } from '@hiking/terrain/flight';
import { listRemarks, type NarrationSource, type Wording } from './remarks';

const MIN_TRAVEL_SEC = 36;
const MAX_TRAVEL_SEC = 110;
const TRAVEL_SEC_PER_METER = 0.005;
const CLOSING_SEC = 7;
const UNIT_SYMBOL_PATTERN = /(\d) (km|mi|ft|m)\b/g;

export interface Cue {
  startSec: number;
  endSec: number;
  caption: string;
  /** The caption with its units spelled out. */
  speech: string;
}

interface Narration {
  timing: FlightTiming;
  /** In order, and without overlaps. */
  cues: Cue[];
}

function createCue(caption: string, startSec: number, { t, formatter }: Wording): Cue {
  const speech = caption.replace(
    UNIT_SYMBOL_PATTERN,
    (_match, digit: string, symbol: 'km' | 'mi' | 'ft' | 'm') => digit + t(`spokenUnits.${symbol}`),
  );
  const endSec = startSec + estimateSpeechDurationSec(speech, formatter.language);
  return { startSec, endSec, speech, caption };
}

/** The flight departs after the introduction. A remark that would interrupt a more important one is dropped. */
export function composeNarration(source: NarrationSource, wording: Wording): Narration {
  const { trail, mountain } = source;
  const { t, formatter } = wording;
  const introCaption = t('narration.intro', {
    mountain: getLocalizedName(mountain, formatter.language),
    distance: formatter.formatDistance(trail.distanceM),
    gain: formatter.formatElevation(trail.elevGainM ?? 0),
  });
  const intro = createCue(introCaption, 0, wording);
  const travelSec = Math.min(
    MAX_TRAVEL_SEC,
    MIN_TRAVEL_SEC + TRAVEL_SEC_PER_METER * trail.distanceM,
  );
  const arrivalSec = intro.endSec + travelSec;
  const timing = { departureSec: intro.endSec, arrivalSec, durationSec: arrivalSec + CLOSING_SEC };

  const cues = [intro];
  for (const { caption, routeFraction } of listRemarks(source, wording)) {
    const cue = createCue(caption, getPassingTimeSec(timing, routeFraction), wording);
    if (cues.every((other) => cue.endSec <= other.startSec || cue.startSec >= other.endSec))
      cues.push(cue);
  }
  return { timing, cues: cues.sort((first, second) => first.startSec - second.startSec) };
}
