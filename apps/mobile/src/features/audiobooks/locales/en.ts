export const en = {
  title: 'Audiobooks',
  finished: 'Finished',
  categories: {
    all: 'All',
    forest: 'Forest',
    plant: 'Plants',
    life: 'Life',
    legend: 'Legends',
    rest: 'Rest',
  },
  sources: { voice: 'Read by your phone', narration: 'Recorded narration' },
  library: {
    language: 'Story language',
    suggestion: 'For your next walk',
    continue: 'Continue listening',
    remaining: '{{remaining}} left',
    narrated: 'Narrated',
    footnote:
      'Every story is on your phone and keeps playing with the screen off. Play one before you leave, to check that the voice is installed. On the trail, keep one ear free.',
  },
  player: {
    play: 'Play',
    pause: 'Pause story',
    previous: 'Previous sentence',
    next: 'Next sentence',
    restart: 'Start from the beginning',
    speed: 'Speed',
    position: 'Position in the story',
    positionValue: '{{elapsed}} of {{total}}',
    open: 'Open the player: {{title}}',
    minimize: 'Minimize the player',
    stop: 'Stop listening',
  },
  audioBusy: {
    title: 'The phone’s audio is in use',
    message: 'Press play again when your call has ended.',
  },
  stories: {
    'jay-and-oak': {
      title: 'The Bird That Plants Oaks',
      summary: 'Acorns only roll downhill. So who carried them up?',
    },
    'forest-rain': {
      title: 'Where the Rain Goes',
      summary: 'Why the stream still runs after a dry month.',
    },
    'fawn-lily': {
      title: 'Seven Years for One Flower',
      summary: 'The patient life of the fawn lily.',
    },
    moss: { title: 'The Forest Under Your Hat', summary: 'Crouch down and visit the moss.' },
    'fallen-tree': {
      title: 'A Tree’s Second Life',
      summary: 'What happens after an old spruce falls.',
    },
    'porters-pace': {
      title: 'The Porter’s Pace',
      summary: 'A young man in a hurry is overtaken by eggs.',
    },
    'ulsan-rock': {
      title: 'The Rock That Came Late',
      summary: 'How Ulsanbawi ended up on Seoraksan.',
    },
    'fuji-contest': {
      title: 'The Day Fuji Lost',
      summary: 'Two mountains, one gutter and a sore loser.',
    },
    'trailside-rest': { title: 'Put Down Your Pack', summary: 'A guided rest beside the trail.' },
    'mountain-dusk': {
      title: 'How Night Climbs a Mountain',
      summary: 'For when the walking is done.',
    },
  },
};
