export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

export const FONT_SCALES = [1, 2, 3.571];

const devToolsSessions = new WeakMap();

/** Applies the window size and safe-area insets of `device`, as a rotation would. */
export async function emulateDevice(page, { width, height, insets }) {
  // An override lasts only as long as its session.
  if (!devToolsSessions.has(page))
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Waits until no element has moved for several frames. */
export async function waitForStableLayout(page) {
  await page.evaluate(async () => {
    const readLayout = () =>
      JSON.stringify(
        [...document.querySelectorAll('div')].map((element) => [
          element.offsetLeft,
          element.offsetTop,
          element.offsetWidth,
          element.offsetHeight,
          element.scrollLeft,
        ]),
      );
    let previousLayout;
    let layout = readLayout();
    while (layout !== previousLayout) {
      await new Promise((resolve) => setTimeout(resolve, 80));
      await new Promise(requestAnimationFrame);
      [previousLayout, layout] = [layout, readLayout()];
    }
  });
}
