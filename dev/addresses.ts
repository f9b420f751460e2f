import { networkInterfaces } from 'node:os';

/** The other ports follow `API_PORT`, so that one variable moves a whole development stack. */
export function getPorts(apiPort: number) {
  return {
    api: apiPort,
    smtp: apiPort + 1,
    mailInbox: apiPort + 2,
    preview: apiPort + 3,
    expo: apiPort + 81,
  };
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}
