import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { systemClock } from '@/services/device/systemClock';

import { FakeBilling } from './FakeBilling';

registerApp(createDeviceServices(new FakeBilling(systemClock)));
