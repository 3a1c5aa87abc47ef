/* global document, getComputedStyle, innerHeight, innerWidth, NodeFilter, Range, window */
/* eslint-disable-next-line @typescript-eslint/no-unused-expressions */
() => {
  /** Pixels lost to rounding. */
  const SLACK = 1.5;
  /** No line could hold a longer one, such as a Pix code. */
  const LONGEST_WORD = 15;
  const WORDS = /[^ \t\n\u200B/–-]+/g;
  const ADDRESS = /^\S+(@|\.[a-z]+\/)\S+$/;
  const LEAST_BODY = innerHeight / 3;
  const CONTROLS = `a[href], button, input:not([type=hidden]), select, textarea,
    [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]`;
  const AXES = [
    {from: 'left', to: 'right', overflow: 'overflowX'},
    {from: 'top', to: 'bottom', overflow: 'overflowY'},
  ];

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const faults = new Set();
  const report = (fault, name) =>
    faults.add(`${fault}: ${name.trim().slice(0, 60)}`);
  const nameOf = element =>
    element.getAttribute('aria-label') ?? element.textContent;
  const drawn = element => element.checkVisibility({opacityProperty: true});
  const all = selector => [...root.querySelectorAll(selector)].filter(drawn);
  const scrolls = (element, {overflow}) =>
    /auto|scroll/.test(getComputedStyle(element)[overflow]);
  const within = (inner, outer, {from, to}) =>
    inner[from] > outer[from] - SLACK && inner[to] < outer[to] + SLACK;

  function ancestry(element) {
    return element === document.body
      ? []
      : [element, ...ancestry(element.parentElement)];
  }

  /** The boxes of a text's lines, without the font's blank top and bottom. */
  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({width}) => width > SLACK)
      .map(({left, right, top, bottom, height}) => {
        const blank = height / 5;
        return {left, right, top: top + blank, bottom: bottom - blank};
      });
  }

  function readTexts() {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      if (!node.data.trim() || !drawn(element)) continue;
      // An icon is hidden from readers by itself; a picture, by an ancestor.
      if (element.parentElement.closest('[aria-hidden=true], [role=img]'))
        continue;
      const icon = element.ariaHidden === 'true';
      const name = icon ? 'an icon' : node.data.trimEnd();
      const lines = linesOf(node, 0, node.data.trimEnd().length);
      const parents = ancestry(element);
      const pane = parents.find(one => AXES.some(axis => scrolls(one, axis)));
      texts.push({node, name, lines, parents, pane});
    }
    return texts;
  }

  function isCut(box, parents, axis) {
    for (const parent of parents) {
      if (scrolls(parent, axis)) return false;
      const style = getComputedStyle(parent);
      const framed =
        style.display !== 'inline' &&
        (style[axis.overflow] !== 'visible' ||
          style.borderTopLeftRadius !== '0px');
      if (framed && !within(box, parent.getBoundingClientRect(), axis))
        return true;
    }
    return (
      axis.from === 'left' && !within(box, {left: 0, right: innerWidth}, axis)
    );
  }

  function checkWords({node, name, parents}) {
    const address = ADDRESS.test(node.data);
    for (const {0: word, index} of node.data.matchAll(WORDS)) {
      const pieces = linesOf(node, index, index + word.length);
      if (pieces.some(box => AXES.some(axis => isCut(box, parents, axis))))
        report('cut off', name);
      const split = pieces.some(({top}) => top > pieces[0].bottom);
      if (split && !address && word.length <= LONGEST_WORD)
        report('broken mid-word', word);
    }
  }

  function checkOverlaps(text, others) {
    const cross = (a, b) =>
      AXES.every(
        ({from, to}) => a[from] < b[to] - SLACK && b[from] < a[to] - SLACK,
      );
    for (const other of others) {
      if (other.pane !== text.pane) continue;
      if (text.lines.some(a => other.lines.some(b => cross(a, b))))
        report('overlapping', `${text.name} / ${other.name}`);
    }
  }

  function checkPlaceholder(input) {
    const {font, paddingLeft, paddingRight} = getComputedStyle(input);
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = font;
    const padding = parseFloat(paddingLeft) + parseFloat(paddingRight);
    if (pen.measureText(input.placeholder).width > input.clientWidth - padding)
      report('cut off', input.placeholder);
  }

  /** Scrolls as a finger could, then sees what a tap on the control would hit. */
  function checkReach(control) {
    const parents = ancestry(control.parentElement);
    const before = parents.map(one => [one.scrollLeft, one.scrollTop]);
    const page = [window.scrollX, window.scrollY];
    control.scrollIntoView({block: 'center', inline: 'center'});
    parents.forEach((parent, at) => {
      if (!scrolls(parent, AXES[0])) parent.scrollLeft = before[at][0];
      if (!scrolls(parent, AXES[1])) parent.scrollTop = before[at][1];
    });
    const hit = [...control.getClientRects()].some(({x, y, width, height}) =>
      control.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      ),
    );
    if (!hit) report('out of reach', nameOf(control));
    parents.forEach((parent, at) => parent.scroll(...before[at]));
    window.scroll(...page);
  }

  function checkRoom(pane) {
    const overflows = pane.scrollHeight > pane.clientHeight + SLACK;
    if (scrolls(pane, AXES[1]) && overflows && pane.clientHeight < LEAST_BODY)
      report(`only ${pane.clientHeight} px to scroll in`, pane.textContent);
  }

  const texts = readTexts();
  texts.forEach((text, at) => {
    checkWords(text);
    checkOverlaps(text, texts.slice(at + 1));
  });
  all('input:placeholder-shown').forEach(checkPlaceholder);
  all(CONTROLS)
    .filter(control => !control.matches('[disabled], [aria-disabled=true]'))
    .filter(control => !control.closest('[aria-hidden=true]'))
    .forEach(checkReach);
  new Set(texts.flatMap(({pane}) => pane ?? [])).forEach(checkRoom);
  return [...faults];
};
