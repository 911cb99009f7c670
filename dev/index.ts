import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';

import { registerApp } from '../registerApp';

import { registerDevMenu } from './controls/devMenu';
import { createEntitlementControl } from './controls/entitlementControl';
import { createHealthControl } from './controls/healthControl';
import { createScenarioControl } from './controls/scenarioControl';
import { createFakeEntitlementService } from './entitlement.fake';
import { createFakeHealthSource } from './health.fake';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyQueryString } from './preview/queryString';

const isPreview = Platform.OS === 'web';
const platformServices = isPreview ? createPreviewServices() : createDeviceServices();
const entitlement = createFakeEntitlementService(platformServices.clock, AsyncStorage);
const health = createFakeHealthSource(platformServices.clock);

const { loadStore } = registerApp({ ...platformServices, entitlement, health });

const controls = [
  createEntitlementControl(entitlement),
  createHealthControl(health),
  createScenarioControl(loadStore),
];
if (isPreview) {
  applyQueryString(controls);
} else {
  registerDevMenu(controls, loadStore);
}
