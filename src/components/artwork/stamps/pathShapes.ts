// Every closed shape winds clockwise, so shapes joined into one path fill as their union.

export type Point = readonly [x: number, y: number];

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function drawCircle(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${centerX - radius} ${centerY}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

function drawPolygon(points: readonly Point[]): string {
  return `M${points.map(point => point.join(' ')).join('L')}Z`;
}

/** Draws a rectangle with a semicircular top. */
export function drawArch(
  centerX: number,
  top: number,
  width: number,
  bottom: number,
): string {
  const radius = width / 2;
  return `M${centerX - radius} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${width} 0V${bottom}Z`;
}

export function drawSpire(
  centerX: number,
  top: number,
  width: number,
  bottom: number,
): string {
  return `M${centerX} ${top}L${centerX + width / 2} ${bottom}h${-width}Z`;
}

export function drawOnionDome(
  centerX: number,
  top: number,
  width: number,
  bottom: number,
): string {
  const height = bottom - top;
  const neckY = top + height * 0.45;
  const bulgeY = top + height * 0.42;
  return (
    `M${centerX} ${top}` +
    `C${centerX} ${neckY} ${centerX + width * 0.85} ${bulgeY} ${centerX + width * 0.42} ${bottom}` +
    `h${-width * 0.84}` +
    `C${centerX - width * 0.85} ${bulgeY} ${centerX} ${neckY} ${centerX} ${top}Z`
  );
}

/** Draws a shape that is symmetric about `centerX`. `profile` lists `halfWidth,y` pairs, top first. */
export function drawTower(centerX: number, profile: string): string {
  const pairs = profile.split(' ').map(pair => pair.split(',').map(Number));
  const getSide = (sign: number) =>
    pairs.map(([halfWidth = 0, y = 0]): Point => [
      centerX + sign * halfWidth,
      y,
    ]);
  return drawPolygon([...getSide(1), ...getSide(-1).reverse()]);
}

/** Calls `drawShape` at `count` positions, `step` apart from `start`. */
export function repeatShape(
  start: number,
  step: number,
  count: number,
  drawShape: (position: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape(start + index * step),
  ).join('');
}

/** Draws a grid of 3 x 4.5 windows from its top-left corner. */
export function drawWindows(
  x: number,
  y: number,
  columnCount: number,
  rowCount: number,
): string {
  return repeatShape(y, 8, rowCount, top =>
    repeatShape(x, 5.5, columnCount, left => drawRect(left, top, 3, 4.5)),
  );
}

/** Draws an open line of `count` waves, each 10 wide. */
export function drawWaves(x: number, y: number, count: number): string {
  return `M${x} ${y}${'q2.5 -2.2 5 0t5 0'.repeat(count)}`;
}

export function drawBird(x: number, y: number): string {
  return `M${x - 4} ${y}q2.5 -2 4 1q1.5 -3 4 -1`;
}

/** Draws a cloud 22 wide from its bottom-left corner. */
export function drawCloud(x: number, y: number): string {
  return `M${x} ${y}a4 4 0 0 1 4.5 -4.5a6 6 0 0 1 11.5 -1a5 5 0 0 1 6 5.5Z`;
}

/** Returns the point at `radius` from `center`; `angleDegrees` runs clockwise from the top. */
export function getPolarPoint(
  center: Point,
  radius: number,
  angleDegrees: number,
): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return [
    Number((center[0] + radius * Math.sin(angle)).toFixed(2)),
    Number((center[1] - radius * Math.cos(angle)).toFixed(2)),
  ];
}

export function drawStar(
  center: Point,
  pointCount: number,
  outerRadius: number,
  innerRadius: number,
): string {
  return drawPolygon(
    Array.from({ length: pointCount * 2 }, (_, index) =>
      getPolarPoint(
        center,
        index % 2 === 0 ? outerRadius : innerRadius,
        (index * 180) / pointCount,
      ),
    ),
  );
}

/** Draws a regular polygon with a flat top edge. */
export function drawRegularPolygon(
  center: Point,
  sideCount: number,
  radius: number,
): string {
  return drawPolygon(
    Array.from({ length: sideCount }, (_, index) =>
      getPolarPoint(center, radius, ((index + 0.5) * 360) / sideCount),
    ),
  );
}

/** Draws a circle of `radius` with `lobeCount` arcs that bulge outward. */
export function drawScallops(
  center: Point,
  lobeCount: number,
  radius: number,
): string {
  const step = 360 / lobeCount;
  const lobeRadius = (radius * Math.sin(Math.PI / lobeCount) * 1.12).toFixed(2);
  const lobes = repeatShape(
    step,
    step,
    lobeCount,
    angle =>
      `A${lobeRadius} ${lobeRadius} 0 0 1 ${getPolarPoint(center, radius, angle).join(' ')}`,
  );
  return `M${getPolarPoint(center, radius, 0).join(' ')}${lobes}Z`;
}
