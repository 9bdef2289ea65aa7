import { DevSettings } from 'react-native';
import { createPhoneServices, registerApp } from '../register-app';
import { getAppRuntime } from '../src/runtime/app-runtime';
import { FakePurchaseService } from './device/fake-purchase-service';
import { createStoreCommands } from './store-commands';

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
