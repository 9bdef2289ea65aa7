import { PAGE_PATHS, type LegalPageName } from '@hiking/api/pages';
import { buildPath } from '@hiking/api/url';
import { useServices } from '../../platform/services-context';
import { useOverlays } from '../../ui';
import { usePreferences } from '../preferences/use-preferences';

/** Returns a function that opens the terms or the privacy policy in the app's language. */
export function useOpenLegalPage(): (pageName: LegalPageName) => void {
  const { externalApps, serverUrl } = useServices();
  const { language } = usePreferences();
  const { showError } = useOverlays();

  return (pageName) => {
    const url = serverUrl + buildPath(PAGE_PATHS[pageName], {}, { lang: language });
    externalApps.openWebPage(url).catch(showError);
  };
}
