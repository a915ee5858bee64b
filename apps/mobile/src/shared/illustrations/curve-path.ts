/** Returns SVG path data through `points`, with a horizontal tangent at each, so it never overshoots. */
export function buildCurvePath(points: readonly { x: number; y: number }[]): string {
  const segments = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    const middleX = (previous.x + x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return segments.join('');
}
