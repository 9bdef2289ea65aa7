import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigation-ref';
import { getAppRuntime } from '../src/runtime/app-runtime';
import { applyFontScale } from './device/font-scale';
import { Panel } from './panel/Panel';
import { createPreviewServices } from './preview-services';
import { createSimulator } from './simulator';

const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

const simulator = createSimulator();
const services = createPreviewServices(simulator);
const runtime = await getAppRuntime(services);

// The e2e tests drive the phone through these globals.
Object.assign(window, { simulator, navigationRef, i18n: runtime.i18n });

function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

applyFontScale();
setDocumentLanguage(runtime.i18n.language);
runtime.i18n.on('languageChanged', setDocumentLanguage);

createRoot(document.getElementById('root') ?? document.body).render(
  <SafeAreaProvider>
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  </SafeAreaProvider>,
);

// index.html frames this page at phone size and has the element for the panel.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(<Panel simulator={simulator} runtime={runtime} />);
}
