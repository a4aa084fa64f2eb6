import type { ReactNode } from 'react';

const CONTOUR_COUNT = 34;
const VERTEX_COUNT = 180;
const INDEX_CONTOUR_INTERVAL = 5;

/** Returns one closed contour around a summit at the origin. Sine terms form its spurs and draws. */
function buildContourPath(level: number): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angleRad = (index / VERTEX_COUNT) * 2 * Math.PI;
    const relief =
      0.2 * Math.sin(2 * angleRad + 0.6 + level * 0.03) +
      0.13 * Math.sin(3 * angleRad - level * 0.05) +
      0.07 * Math.sin(5 * angleRad + 1 + level * 0.11) +
      0.025 * Math.sin(11 * angleRad - level * 0.2);
    const radius = (level * 13 + level ** 2 * 0.42) * (1 + relief);
    return `${(radius * Math.cos(angleRad)).toFixed(1)} ${(radius * Math.sin(angleRad)).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

export function ContourArt(): ReactNode {
  const levels = Array.from({ length: CONTOUR_COUNT }, (_, index) => index + 1);
  return (
    <svg
      aria-hidden
      viewBox="-480 -330 800 800"
      preserveAspectRatio="xMidYMid slice"
      className="absolute inset-0 size-full fill-none stroke-accent"
    >
      {levels.map((level) => (
        <path
          key={level}
          d={buildContourPath(level)}
          className={level % INDEX_CONTOUR_INTERVAL === 0 ? 'stroke-2 opacity-60' : 'opacity-35'}
        />
      ))}
    </svg>
  );
}
