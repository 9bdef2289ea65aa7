export { NotificationsOffNotice } from './NotificationsOffNotice';
export { useOpenedPush } from './use-opened-push';
