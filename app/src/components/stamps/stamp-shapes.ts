import type { ColorName } from "@/constants/colors";

// SVG paths in a square that runs from -50 to 50.

function pointAt(turn: number, radius: number): string {
  const angle = turn * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

/** Corners on a circle, joined by arcs. A small `arcRadius` makes petals, and a large one straight sides. */
function outline({ corners, radius, arcRadius }: { corners: number; radius: number; arcRadius: number }): string {
  const corner = (index: number) => pointAt((index + 0.5) / corners, radius);
  const sides = Array.from({ length: corners }, (_, index) => `A${arcRadius} ${arcRadius} 0 0 1 ${corner(index + 1)}`);
  return `M${corner(0)}${sides.join("")}Z`;
}

const circle = (radius: number) => outline({ corners: 4, radius, arcRadius: radius });
const octagon = (radius: number) => outline({ corners: 8, radius, arcRadius: 1000 });
const cushion = (radius: number) => outline({ corners: 4, radius, arcRadius: 2.6 * radius });
const blossom = (radius: number) => outline({ corners: 6, radius, arcRadius: 0.57 * radius });

interface StampDesign {
  ink: ColorName;
  rim: string;
  innerRim: string;
}

const POSTMARK: StampDesign = { ink: "accent", rim: circle(46), innerRim: circle(41) };
const DESIGNS: StampDesign[] = [
  POSTMARK,
  { ink: "facility", rim: outline({ corners: 18, radius: 44, arcRadius: 10 }), innerRim: circle(39.5) },
  { ink: "tourism", rim: octagon(48), innerRim: octagon(42.5) },
  { ink: "arSpot", rim: blossom(41.5), innerRim: blossom(37) },
  { ink: "heritage", rim: cushion(54), innerRim: cushion(48) },
];

/** By the spot's place on the card, so that neighbours never look alike. */
export function designAt(place: number): StampDesign {
  return DESIGNS[place % DESIGNS.length] ?? POSTMARK;
}

const MAX_TILT_DEG = 14;
const SPECKS = 70;

/** From 0 to 1. It looks random, and is the same for the same numbers. */
function scatter(seed: number, index: number): number {
  return Math.abs(Math.sin((seed % 9973) + index * 78.233) * 43758.5453) % 1;
}

/** How one press came out: its tilt, and the specks where the ink did not take. The same instant gives the same press. */
export function impressionAt(instant: number) {
  const specks = (first: number, count: number) =>
    Array.from({ length: count }, (_, index) => {
      const turn = scatter(instant, first + index);
      return `M${pointAt(turn, 48 * Math.sqrt(scatter(instant + 1, first + index)))}h0.1`;
    }).join("");
  return {
    tiltDeg: (2 * scatter(instant, 0) - 1) * MAX_TILT_DEG,
    coarseSpecks: specks(1, SPECKS),
    fineSpecks: specks(1 + SPECKS, 5 * SPECKS),
  };
}
