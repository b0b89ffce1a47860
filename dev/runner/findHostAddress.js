/** Interfaces of container bridges, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale)/i;

/** Returns the IPv4 address at which a phone on the same network reaches this machine. */
function findHostAddress(networkInterfaces) {
  const lanAddress = Object.entries(networkInterfaces)
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? '127.0.0.1';
}

module.exports = { findHostAddress };
