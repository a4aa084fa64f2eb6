/** Measures a drawn screen, and reports what a user could not read or press. */
import { TOUCH_TARGETS } from '@sidehill/core/theme';
import type { Page } from 'playwright-core';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=tab], .TextInput';
/** Screens under the top one are `aria-hidden`, and map annotations move with the camera. */
const MEASURED_SELECTOR = `:is(${CONTROL_SELECTOR}, .Text):not([aria-hidden=true], [aria-hidden=true] *, .Map *):visible`;
const TOLERANCE_PX = 0.5;

type Box = Record<'top' | 'right' | 'bottom' | 'left', number>;

interface Measurement {
  label: string;
  isControl: boolean;
  hasSplitWord: boolean;
  box: Box;
  /** The ancestors that hide their overflow. */
  clipBoxes: Box[];
  canScrollX: boolean;
  canScrollY: boolean;
}

export async function findLayoutProblems(page: Page): Promise<string[]> {
  const measurements = await measureElements(page);
  const controls = measurements.filter(({ isControl }) => isControl);
  const elementsByProblem = {
    [`under ${TOUCH_TARGETS.minimum} pt`]: controls.filter(isTooSmall),
    'no label': controls.filter(({ label }) => !/[\p{L}\p{N}]/u.test(label)),
    'cut off': measurements.filter(isCutOff),
    // An e-mail address can be longer than any line.
    'splits a word': measurements.filter(
      ({ hasSplitWord, label }) => hasSplitWord && !label.includes('@'),
    ),
    'overlaps a control': controls.filter((control) =>
      controls.some((other) => other !== control && areOverlapping(control, other)),
    ),
  };
  return Object.entries(elementsByProblem).flatMap(([problem, elements]) =>
    elements.map(({ label }) => `${problem}: "${label}"`),
  );
}

function measureElements(page: Page): Promise<Measurement[]> {
  return page.locator(MEASURED_SELECTOR).evaluateAll(
    (elements, controlSelector) =>
      elements.map((element) => {
        const clipBoxes: Box[] = [];
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflow === 'hidden' && !parent.matches('.Text'))
            clipBoxes.push(parent.getBoundingClientRect().toJSON() as Box);
        }
        element.style.overflowWrap = 'normal';
        const hasSplitWord = element.matches('.Text') && element.scrollWidth > element.clientWidth;
        element.style.overflowWrap = '';
        return {
          hasSplitWord,
          label: element.ariaLabel ?? element.textContent,
          isControl: element.matches(controlSelector),
          box: element.getBoundingClientRect().toJSON() as Box,
          clipBoxes,
          canScrollX: element.closest('.ScrollContent.row') !== null,
          canScrollY: element.closest('.ScrollContent.column') !== null,
        };
      }),
    CONTROL_SELECTOR,
  );
}

function isTooSmall({ box }: Measurement): boolean {
  const { width, height } = measureIntersection([box]);
  return Math.min(width, height) < TOUCH_TARGETS.minimum - TOLERANCE_PX;
}

function isCutOff({ box, clipBoxes, canScrollX, canScrollY }: Measurement): boolean {
  const fullSize = measureIntersection([box]);
  const visibleSize = measureIntersection([box, ...clipBoxes]);
  return (
    (!canScrollX && fullSize.width - visibleSize.width > TOLERANCE_PX) ||
    (!canScrollY && fullSize.height - visibleSize.height > TOLERANCE_PX)
  );
}

function areOverlapping(...controls: Measurement[]): boolean {
  const { width, height } = measureIntersection(
    controls.flatMap(({ box, clipBoxes }) => [box, ...clipBoxes]),
  );
  return Math.min(width, height) > TOLERANCE_PX;
}

/** A dimension is negative if `boxes` do not intersect along it. */
function measureIntersection(boxes: Box[]): { width: number; height: number } {
  const listEdges = (side: keyof Box): number[] => boxes.map((box) => box[side]);
  return {
    width: Math.min(...listEdges('right')) - Math.max(...listEdges('left')),
    height: Math.min(...listEdges('bottom')) - Math.max(...listEdges('top')),
  };
}
