import ipaddr from "ipaddr.js";

export const LOOPBACK_RANGES = ["127.0.0.0/8", "::1"];

/** `host` is as a URL spells it. */
export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, "").toLowerCase();
  return bare === "localhost" || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === "loopback");
}

/** What limits count as one caller: an IPv4 address, or the /64 of an IPv6 one, since a household has all of that. */
export function networkOf(ip: string): string {
  // Some proxies add the caller's port, which changes with every connection.
  const bare = /^(?:\[(.+)\]|([\d.]+)):\d+$/.exec(ip)?.slice(1).join("") ?? ip;
  if (!ipaddr.isValid(bare)) return "unknown";
  const address = ipaddr.process(bare);
  return (address instanceof ipaddr.IPv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`) : address).toString();
}
