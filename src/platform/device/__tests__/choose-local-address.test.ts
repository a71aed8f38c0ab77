import { chooseLocalAddress } from '../choose-local-address';

it.each([
  ['Wi-Fi on Android', 'wlan0', '192.168.1.20'],
  ['Wi-Fi on iOS', 'en0', '192.168.1.20'],
  ['a Pixel’s hotspot', 'ap_br_wlan2', '10.41.7.1'],
  ['a Galaxy’s hotspot', 'swlan0', '192.168.43.1'],
  ['Personal Hotspot on iOS', 'bridge100', '172.20.10.1'],
  ['Ethernet on Android', 'eth0', '10.0.0.8'],
  ['Ethernet on iOS', 'en3', '10.0.0.8'],
  ['a network without DHCP', 'en3', '169.254.3.9'],
])('accepts %s', (_description, name, address) => {
  expect(chooseLocalAddress({ [name]: address })).toBe(address);
});

it.each([
  ['loopback', 'lo', '127.0.0.1'],
  ['cellular data on Android', 'rmnet_data0', '10.120.4.7'],
  ['cellular data on iOS', 'pdp_ip0', '10.120.4.7'],
  ['a VPN', 'tun0', '10.8.0.2'],
  ['a public address, which phones refuse', 'wlan0', '203.0.113.7'],
])('ignores %s', (_description, name, address) => {
  expect(chooseLocalAddress({ [name]: address })).toBeNull();
});

it('prefers Wi-Fi to Ethernet', () => {
  expect(chooseLocalAddress({ eth0: '10.0.0.8', wlan0: '192.168.1.20' })).toBe('192.168.1.20');
});

it('prefers the hotspot to its Ethernet uplink', () => {
  expect(chooseLocalAddress({ eth0: '10.0.0.8', wlan1: '192.168.43.1' })).toBe('192.168.43.1');
});

it('prefers an assigned address to a link-local one', () => {
  expect(chooseLocalAddress({ en0: '169.254.3.9', en3: '10.0.0.8' })).toBe('10.0.0.8');
});
