/** These functions run in the page, so each is self-contained. */

/** Lists text that is clipped, truncated, outside its container or over other text. */
export function findTextDefects() {
  const TOLERANCE = 1.5;
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const isScroller = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const isInstrument = (element) => isScroller(element, 'X') && !isScroller(element, 'Y');
  const isInactiveScreen = (element) =>
    element.ariaHidden === 'true' &&
    element.offsetWidth === innerWidth &&
    element.offsetHeight > innerHeight / 2;
  const listAncestors = (element) =>
    element ? [element, ...listAncestors(element.parentElement)] : [];

  // Spaces are left out, since they may hang past a line's end. A word is one line height tall.
  function measureWords(element) {
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    const node = element.firstChild;
    return [...node.textContent.matchAll(/\S+/g)]
      .flatMap(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()];
      })
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, height }) => ({
        left,
        right,
        top: top + (height - lineHeight) / 2,
        bottom: top + (height + lineHeight) / 2,
      }));
  }

  const texts = [...root.querySelectorAll('[dir=auto]')]
    .filter((element) => element.textContent.trim() && element.checkVisibility())
    .filter((element) => getComputedStyle(element).fontFamily.includes('Onest'))
    .map((element) => ({
      element,
      ancestors: listAncestors(element),
      words: measureWords(element),
    }))
    .filter(({ ancestors }) => !ancestors.some(isInactiveScreen))
    .map((text) => ({
      ...text,
      scroller: text.ancestors.find(
        (element) => isScroller(element, 'X') || isScroller(element, 'Y'),
      ),
    }));

  function isOutsideContainer({ ancestors, words, scroller }) {
    const containers = scroller ? ancestors.slice(0, ancestors.indexOf(scroller)) : ancestors;
    const isInPage = (word) => word.left > -TOLERANCE && word.right < innerWidth + TOLERANCE;
    const isInside = (word, box) =>
      word.left > box.left - TOLERANCE &&
      word.right < box.right + TOLERANCE &&
      word.top > box.top - TOLERANCE &&
      word.bottom < box.bottom + TOLERANCE;
    const boxes = containers
      .map((element) => element.getBoundingClientRect())
      .filter(({ width, height }) => width && height);
    const scrollsSideways = scroller && isInstrument(scroller);
    return words.some(
      (word) => !(scrollsSideways || isInPage(word)) || boxes.some((box) => !isInside(word, box)),
    );
  }

  function overlaps(first, second) {
    // A toast floats over the screen by design, and both notes of a unison share one marker.
    const isToast = ({ ancestors }) =>
      ancestors.some((element) => element.dataset.testid === 'toast');
    const isUnison =
      first.scroller &&
      isInstrument(first.scroller) &&
      first.element.textContent === second.element.textContent;
    if (first.scroller !== second.scroller || isToast(second) || isUnison) return false;
    return first.words.some((one) =>
      second.words.some(
        (other) =>
          Math.min(one.right, other.right) - Math.max(one.left, other.left) > TOLERANCE &&
          Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > TOLERANCE,
      ),
    );
  }

  const pageScrollers = [
    document.documentElement,
    ...new Set(texts.map((text) => text.scroller)),
  ].filter((element) => element && !isInstrument(element));
  return [
    ...(texts.length === 0 ? ['no text found'] : []),
    ...texts.filter(isOutsideContainer).map(({ element }) => `clipped: ${element.textContent}`),
    ...texts.flatMap((first, index) =>
      texts
        .slice(index + 1)
        .filter((second) => overlaps(first, second))
        .map((second) => `overlap: ${first.element.textContent} / ${second.element.textContent}`),
    ),
    ...pageScrollers
      .filter((element) => element.scrollWidth > element.clientWidth + TOLERANCE)
      .map(() => 'sideways page scroll'),
  ];
}

/** Lists controls that are too small, or cannot be scrolled to a tappable point in the safe area. */
export function findControlDefects(insets) {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const scrollPositions = [...root.querySelectorAll('div')].map((element) => [
    element,
    element.scrollLeft,
    element.scrollTop,
  ]);
  const controls = [
    ...root.querySelectorAll(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    ),
  ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'));

  function isReachable(control) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const { left, top, width, height } = control.getBoundingClientRect();
    // The lower point is for white keys, whose centre lies beside the black keys.
    return [0.5, 0.8].some((fraction) => {
      const [x, y] = [left + width / 2, top + height * fraction];
      const isSafe =
        x > insets.left &&
        x < innerWidth - insets.right &&
        y > insets.top &&
        y < innerHeight - insets.bottom;
      const target = document.elementFromPoint(x, y);
      // A disabled control passes touches on to its parent.
      return (
        isSafe &&
        (control.contains(target) || (control.ariaDisabled === 'true' && target?.contains(control)))
      );
    });
  }

  function isLargeEnough(control) {
    const isKeyOrFret = getComputedStyle(control).position === 'absolute';
    return Math.min(control.offsetWidth, control.offsetHeight) >= (isKeyOrFret ? 24 : 44);
  }

  const defects = [
    ...(controls.length === 0 ? ['no control found'] : []),
    ...controls
      .filter((control) => !isReachable(control))
      .map((control) => `unreachable: ${control.ariaLabel}`),
    ...controls
      .filter((control) => !isLargeEnough(control))
      .map((control) => `too small: ${control.ariaLabel}`),
  ];
  scrollPositions.forEach(([element, left, top]) =>
    Object.assign(element, { scrollLeft: left, scrollTop: top }),
  );
  return defects;
}
