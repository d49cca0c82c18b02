function stripPhoneFormatting(phoneNumber) {
  // "+33 (0)6 …" shows a trunk prefix that is not dialled after the country code.
  const dialledCharacters = phoneNumber
    .replace(/^(\s*\+\d+\s*)\(0\)/, "$1")
    .replace(/[^\d+*#,;]/g, "");
  return dialledCharacters.replace(/#/g, "%23");
}

export function buildCallUrl(phoneNumber) {
  return `tel:${stripPhoneFormatting(phoneNumber)}`;
}

/** `platform` is "ios" or "android": the two separate the body differently. */
export function buildSmsUrl(phoneNumber, body, platform) {
  const url = `sms:${stripPhoneFormatting(phoneNumber)}`;
  if (!body) return url;
  return `${url}${platform === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`;
}
