// DATABASE_URL means what it means to PostgreSQL's own programs. The pg package
// reads `sslmode` differently unless told, and has options that they refuse.

function inStandardForm(databaseUrl) {
  const url = new URL(databaseUrl);
  const options = url.searchParams;
  const usesSsl = ['true', '1'].includes(options.get('ssl'));
  if (usesSsl && !options.has('sslmode')) options.set('sslmode', 'verify-full');
  if ([options.get('sslmode'), options.get('ssl')].includes('no-verify'))
    options.set('sslmode', 'require');
  // Both sides fall back on the public authorities, so this says nothing more.
  if (options.get('sslrootcert') === 'system') {
    options.delete('sslrootcert');
    options.set('sslmode', 'verify-full');
  }
  options.delete('ssl');
  options.delete('uselibpqcompat');
  return url;
}

// URLSearchParams writes a space as "+", which libpq takes literally.
function spelled(url) {
  url.search = url.search.replaceAll('+', '%20');
  return url.href;
}

export function urlForDriver(databaseUrl) {
  const url = inStandardForm(databaseUrl);
  url.searchParams.set('uselibpqcompat', 'true');
  return spelled(url);
}

/** Gives the password apart, since arguments show in the list of processes. */
export function urlForPrograms(databaseUrl) {
  const url = inStandardForm(databaseUrl);
  const options = url.searchParams;
  const password = options.get('password') ?? decodeURIComponent(url.password);
  options.delete('password');
  url.password = '';
  return {
    url: spelled(url),
    password,
    needsAuthorities:
      options.get('sslmode') === 'verify-full' && !options.has('sslrootcert'),
  };
}
