import { createDeviceServices } from '@/root/device-services';
import { registerApp } from '@/root/register-app';

registerApp(createDeviceServices());
