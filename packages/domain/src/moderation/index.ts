export { containsProhibitedText } from './prohibited-text';
