function kindOf(userAgent) {
  if (/iPhone|iPad/.test(userAgent)) return 'ios';
  return /Android/.test(userAgent) ? 'android' : 'web';
}

/** A phone's browser counts as that phone: it can open the same apps. */
export const deviceKind = kindOf(navigator.userAgent);
