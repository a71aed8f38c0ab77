interface Stage {
  gradient: [top: string, bottom: string];
  lighting: 'beams' | 'bokeh';
  /** Centre and height of each person, as fractions of the picture. */
  people: [x: number, height: number][];
  hasCrowd: boolean;
}

const STAGES = {
  wide: {
    gradient: ['#1D1650', '#8A3284'],
    lighting: 'beams',
    people: [
      [0.35, 0.27],
      [0.5, 0.3],
      [0.65, 0.27],
    ],
    hasCrowd: true,
  },
  lectern: {
    gradient: ['#3F2415', '#BA6B2C'],
    lighting: 'bokeh',
    people: [[0.5, 0.75]],
    hasCrowd: false,
  },
  guests: {
    gradient: ['#06324E', '#12849F'],
    lighting: 'beams',
    people: [
      [0.31, 0.64],
      [0.67, 0.57],
    ],
    hasCrowd: false,
  },
  band: {
    gradient: ['#0B3326', '#2F9E6B'],
    lighting: 'beams',
    people: [
      [0.22, 0.42],
      [0.5, 0.5],
      [0.78, 0.42],
    ],
    hasCrowd: true,
  },
  audience: { gradient: ['#2A3272', '#F0796C'], lighting: 'bokeh', people: [], hasCrowd: true },
} satisfies Record<string, Stage>;

const BOKEH = [
  [0.09, 0.22, 0.046],
  [0.22, 0.5, 0.03],
  [0.34, 0.15, 0.026],
  [0.66, 0.39, 0.024],
  [0.78, 0.2, 0.058],
  [0.86, 0.34, 0.02],
  [0.91, 0.56, 0.036],
] as const;

export type StageName = keyof typeof STAGES;

function drawLighting(
  context: CanvasRenderingContext2D,
  lighting: Stage['lighting'],
  timeSeconds: number,
): void {
  const { width, height } = context.canvas;
  if (lighting === 'bokeh') {
    for (const [x, y, radius] of BOKEH) {
      const glow = context.createRadialGradient(
        x * width,
        y * height,
        radius * width * 0.6,
        x * width,
        y * height,
        radius * width * 1.2,
      );
      glow.addColorStop(0, `rgb(255 214 160 / ${0.42 + 0.08 * Math.sin(timeSeconds + x * 20)})`);
      glow.addColorStop(1, 'rgb(255 214 160 / 0)');
      context.fillStyle = glow;
      context.fillRect(
        (x - radius * 1.2) * width,
        y * height - radius * width * 1.2,
        radius * width * 2.4,
        radius * width * 2.4,
      );
    }
    return;
  }
  for (const x of [0.125, 0.375, 0.625, 0.875]) {
    const beam = context.createConicGradient(
      (x - 0.5) * -0.35 + 0.06 * Math.sin(timeSeconds * 0.7 + x * 9),
      x * width,
      -0.04 * height,
    );
    [0.222, 0.234, 0.266, 0.278].forEach((offset, index) =>
      beam.addColorStop(offset, `rgb(255 255 255 / ${index % 3 ? 0.2 : 0})`),
    );
    context.fillStyle = beam;
    context.fillRect(0, 0, width, height);
  }
}

function drawPerson(
  context: CanvasRenderingContext2D,
  x: number,
  bottom: number,
  height: number,
): void {
  context.beginPath();
  context.ellipse(x, bottom - height * 0.84, height * 0.13, height * 0.16, 0, 0, 2 * Math.PI);
  context.roundRect(x - height * 0.29, bottom - height * 0.67, height * 0.58, height * 0.7, [
    height * 0.24,
    height * 0.24,
    0,
    0,
  ]);
  context.fill();
}

/** Fills the canvas with a scene that stands in for a camera's picture. */
export function drawStage(
  context: CanvasRenderingContext2D,
  name: StageName,
  timeSeconds: number,
): void {
  const { width, height } = context.canvas;
  const { gradient, lighting, people, hasCrowd }: Stage = STAGES[name];
  const backdrop = context.createLinearGradient(width * 0.4, 0, width * 0.6, height);
  gradient.forEach((color, index) => backdrop.addColorStop(index, color));
  context.fillStyle = backdrop;
  context.fillRect(0, 0, width, height);
  drawLighting(context, lighting, timeSeconds);

  const floor = hasCrowd ? height * 0.78 : height;
  context.fillStyle = '#0D0B16';
  context.fillRect(0, floor, width, height);
  people.forEach(([x, size]) =>
    drawPerson(context, (x + 0.004 * Math.sin(timeSeconds + x * 30)) * width, floor, size * height),
  );
  context.fillStyle = '#04040A';
  for (let index = 0; hasCrowd && index <= 12; index += 1) {
    drawPerson(
      context,
      (index / 12) * width,
      height,
      ((people.length > 0 ? 0.2 : 0.4) + 0.025 * Math.sin(index * 2.4)) * height,
    );
  }
}
