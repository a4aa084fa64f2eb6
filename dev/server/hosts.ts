import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';
const PRIVATE_ADDRESS_PATTERN = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

/** Returns this computer's first private IPv4 address. The test logins must not be public. */
export function findLanHost(): string {
  const address = Object.values(networkInterfaces())
    .flatMap((entries = []) => entries.map((entry) => entry.address))
    .find((candidate) => PRIVATE_ADDRESS_PATTERN.test(candidate));
  if (!address)
    throw new Error('--lan found no private IPv4 address. Join a network, or pass --host ADDRESS.');
  return address;
}
