import axe from 'axe-core';

/** Waits out entrance animations, which would be measured or pictured half way. */
export const settle = (page) =>
  page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(
          ({ effect }) =>
            effect.getComputedTiming().endTime < 1000 && effect.target.checkVisibility(),
        )
        .map((animation) => animation.finished),
    ),
  );

export async function axeFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run(
      { exclude: '[data-testid=dev-handle]' },
      { resultTypes: ['violations'], preload: false },
    ),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)} ${failureSummary}`,
    ),
  );
}

/** Controls smaller than a thumb, and text or controls that stick out of the screen's sides. */
export const layoutFindings = (page) =>
  page.evaluate(() => {
    const CONTROLS =
      'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link], [role=slider]';
    const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() &&
          !element.closest('[aria-hidden=true], [data-testid=dev-handle]'),
      );
    const scrollsSideways = (element) =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    const small = shown(CONTROLS).filter(
      ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    const outside = shown(`${CONTROLS}, [dir=auto]`).filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    });
    return [
      ...small.map((each) => `under 44 points: ${name(each)}`),
      ...outside.map((each) => `off the screen: ${name(each)}`),
    ];
  });
