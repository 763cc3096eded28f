const ADDRESS_PATTERN = /,? ((ul|al|os|pl)[. ]|\d).*$/i;

/** Banks append the sender's address to the name. Lists have room for the name only. */
export function removeAddress(senderName: string): string {
  return senderName.replace(ADDRESS_PATTERN, '');
}
