import { DevSettings, LogBox } from 'react-native';
import { createPhoneServices, registerApp } from '../register-app';
import { getAppRuntime } from '../src/runtime/app-runtime';
import { FakePurchaseService } from './device/fake-purchase-service';
import { createStoreCommands } from './store-commands';

// @gorhom/bottom-sheet passes dependency arrays, which Reanimated ignores on a phone.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

// A debug build loads this entry from Metro. Only the store differs from index.js.
const phoneServices = createPhoneServices();
const purchaseService = new FakePurchaseService(
  phoneServices,
  phoneServices.purchaseService.storeName,
);
const services = { ...phoneServices, purchaseService };

registerApp(services);

getAppRuntime(services).then((runtime) => {
  for (const { label, runCommand } of createStoreCommands(purchaseService, runtime)) {
    DevSettings.addMenuItem(label, runCommand);
  }
});
