import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { UnavailableBilling } from '@/services/device/UnavailableBilling';

registerApp(createDeviceServices(new UnavailableBilling()));
