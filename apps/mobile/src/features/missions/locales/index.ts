export { en } from './en';
export { ja } from './ja';
export { ko } from './ko';
