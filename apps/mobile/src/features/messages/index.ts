export { ThreadScreen } from './thread/ThreadScreen';
export { useUnreadCount } from './use-unread-count';
