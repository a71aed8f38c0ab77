import { isPrivateAddress } from '../../domain/camera/camera-link';

/**
 * The interfaces that a phone may reach, the most likely first. Cellular and VPN interfaces have
 * private addresses too, so only the name tells them apart. Each pattern lists Android, then iOS.
 */
const INTERFACE_PATTERNS = [
  // Wi-Fi.
  /^(wlan0|en0)$/,
  // The device's own hotspot.
  /^((wlan|swlan|ap|softap|ap_br_(wlan|ap))\d+|bridge\d+)$/,
  // Ethernet.
  /^(eth\d+|en\d+)$/,
];

/** Takes IPv4 addresses by interface name. Returns the one to give to phones, or null. */
export function chooseLocalAddress(interfaceAddresses: Record<string, string>): string | null {
  const addresses = INTERFACE_PATTERNS.flatMap((pattern) =>
    Object.entries(interfaceAddresses)
      .filter(([name, address]) => pattern.test(name) && isPrivateAddress(address))
      .map(([, address]) => address),
  );
  // An interface assigns itself a link-local address when its network has no DHCP server.
  return addresses.find((address) => !address.startsWith('169.254.')) ?? addresses[0] ?? null;
}
