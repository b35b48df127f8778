import settings from './configuration.json';
import { createNativeServices } from './src/native/createNativeServices';
import { parseConfiguration } from './src/native/parseConfiguration';
import { registerApp } from './src/native/registerApp';

registerApp(createNativeServices(parseConfiguration(settings)));
