import { isIPv6 } from 'node:net';

/** What counts as one client: an IPv4 address, or the /64 from which an IPv6 host picks at will. */
export function clientNetwork(address: string): string {
  const unmapped = address.replace(/^::ffff:(?=\d+\.)/i, '').replace(/%.*/, '');
  if (!isIPv6(unmapped)) return unmapped;

  const [head = [], tail = []] = unmapped.split('::').map((half) => (half ? half.split(':') : []));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
