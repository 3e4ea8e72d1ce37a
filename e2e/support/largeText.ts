/** Runs in the page. A phone grows each text up to its own cap, which only React's props hold. */
function growTexts(scale) {
  function growthOf(element) {
    const key = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    // The photo picker adds an input that is not React's.
    if (!key) return 1;
    let fiber = element[key].return;
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const grown = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(
      'input, textarea, [dir=auto]',
    )) {
      if (grown.has(element)) continue;
      grown.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const grow = size => `${parseFloat(size) * growthOf(element)}px`;
      element.style.fontSize = grow(fontSize);
      if (lineHeight !== 'normal') element.style.lineHeight = grow(lineHeight);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Imitates a phone's text size, a setting that react-native-web fixes at 1. */
export async function scaleText(page, scale) {
  await page.route('**/app/_expo/**/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
  await page.addInitScript(growTexts, scale);
}
