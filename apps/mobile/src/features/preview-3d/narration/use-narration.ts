import { useEffect, useEffectEvent, useState } from 'react';
import { useSpeech } from '../../speech/use-speech';
import type { Playback } from '../controls/use-playback';
import { useTimeSelector } from '../controls/use-time-selector';
import type { Cue } from './compose-narration';

const CAPTION_EXTENSION_SEC = 3;

/** Returns the current caption, and speaks it while the flight plays. */
export function useNarration(cues: Cue[], { timeSec, isRunning, speed }: Playback) {
  const { speakText, stopSpeaking, isSpeaking } = useSpeech();
  const [isVoiceOn, setIsVoiceOn] = useState(true);
  const cueIndex = useTimeSelector(timeSec, (currentSec) => {
    'worklet';
    for (let index = cues.length - 1; index >= 0; index--) {
      const { startSec, endSec } = cues[index]!;
      if (startSec <= currentSec) return currentSec <= endSec + CAPTION_EXTENSION_SEC ? index : -1;
    }
    return -1;
  });
  const cue = cues[cueIndex];
  const isAudible = isVoiceOn && isRunning;

  const speakCue = useEffectEvent(async ({ speech }: Cue) => {
    // Fast playback skips a sentence instead of cutting off each one.
    if (speed > 1 && isSpeaking) return;
    const outcome = await speakText(speech);
    if (outcome === 'noVoice' || outcome === 'failed') setIsVoiceOn(false);
  });

  useEffect(() => {
    if (!isAudible) stopSpeaking();
    else if (cue) void speakCue(cue);
  }, [cue, isAudible, stopSpeaking]);

  return { caption: cue?.caption ?? null, isVoiceOn, toggleVoice: () => setIsVoiceOn(!isVoiceOn) };
}
