export { simulateSampleHosts } from './sample-hosts';
export { seedSampleMeetups } from './seed-meetups';
