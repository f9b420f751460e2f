import type { DeviceServices } from './types';

export type * from './types';

let installedServices: DeviceServices | undefined;

export function installDevice(services: DeviceServices): void {
  installedServices = services;
}

export function getDevice(): DeviceServices {
  if (!installedServices) throw new Error('installDevice(services) was not called by the entry point');
  return installedServices;
}
