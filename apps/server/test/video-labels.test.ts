import { expect, test } from 'vitest';
import * as recording from '../../mobile/src/features/recording/locales';
import * as records from '../../mobile/src/features/records/locales';
import { MESSAGES_BY_LANGUAGE } from '../src/features/videos/drawing/messages';

test.each(['en', 'ko', 'ja'])('the video uses the labels of the app in %s', (language) => {
  const { distance, time, altitude } = recording[language].figures;
  const { movingTime, estimatedTime, elevationGain } = records[language].figures;

  expect(MESSAGES_BY_LANGUAGE[language]).toMatchObject({
    distance,
    time,
    altitude,
    movingTime,
    estimatedTime,
    elevationGain,
    summitReached: recording[language].summit.title,
  });
});
