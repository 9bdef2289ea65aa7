import { createPhoneServices, registerApp } from './register-app';

registerApp(createPhoneServices());
