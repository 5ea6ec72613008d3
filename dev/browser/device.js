export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const ACTION_TIMEOUT_MS = 20_000;

/** Submits the Sign In form. */
export const submitSignIn = async (page, { email, password }) => {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

/**
 * Opens `url` in a browser context with its own storage and network state: one phone.
 * With `member`, it signs in and waits for the tabs. `query` is read by the preview's stand-ins,
 * and `location` grants the location permission. Other options go to Playwright's `newContext`.
 */
export const openBrowserDevice = async (
  browser,
  { url, member, query = {}, location, ...contextOptions },
) => {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    reducedMotion: 'reduce',
    ...(location && {
      geolocation: { latitude: location.lat, longitude: location.lng },
      permissions: ['geolocation'],
    }),
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Offline emulation fires the window's online and offline events but no change on navigator.connection,
  // which NetInfo prefers when it exists.
  await context.addInitScript(() => delete Navigator.prototype.connection);
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));

  const pageUrl = new URL(url);
  Object.entries(query).forEach(entry => pageUrl.searchParams.set(...entry));
  await page.goto(pageUrl.toString());
  if (member) {
    await submitSignIn(page, member);
    await page
      .getByRole('tab', { name: 'Schedule' })
      .waitFor()
      .catch(error => {
        throw new Error(`sign-in failed; page errors: [${pageErrors}]`, {
          cause: error,
        });
      });
  }

  // A phone has the bundle installed, so a restart loads it even while the context is offline.
  const restart = async () => {
    const serveInstalledFile = async route =>
      route.fulfill({ response: await route.fetch() });
    await context.route('**/preview/**', serveInstalledFile);
    await page.reload();
  };

  return {
    page,
    pageErrors,
    restart,
    setOffline: isOffline => context.setOffline(isOffline),
    tap: (name, role = 'button') => page.getByRole(role, { name }).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    close: () => context.close(),
  };
};
