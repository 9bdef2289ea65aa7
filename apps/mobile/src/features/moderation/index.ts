export { useBlockedUserIds } from './use-blocked-users';
export { useContentTerms } from './use-content-terms';
export { useModerationActions } from './use-moderation-actions';
