export { LocationExplainer } from './LocationExplainer';
export { LocationNotice } from './LocationNotice';
export { usePermission } from './use-permission';
