export { ThreadScreen } from './thread/ThreadScreen';
export { ThreadLink } from './ThreadLink';
export { formatUnreadCount, useUnreadCount } from './use-unread-count';
