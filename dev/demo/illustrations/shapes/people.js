// Full-length figures, 200 pixels tall, facing right, with the origin between the feet.
import { drawCircle, drawGroup, drawPath, drawRect, drawStroke } from '../svg.js';

const SKIN_COLOR = '#c98a5e';
const HAIR_COLOR = '#241c26';

// A limb is [jointX, jointY, endX, endY]. `lean` rotates the upper body about the hips, in degrees.
const POSES = {
  stand: {
    lean: 0,
    arms: [
      [-25, -118, -24, -90],
      [25, -118, 24, -90],
    ],
    legs: [
      [-9, -48, -10, -6],
      [9, -48, 10, -6],
    ],
  },
  walk: {
    lean: 5,
    arms: [
      [-28, -120, -32, -94],
      [26, -120, 44, -102],
    ],
    legs: [
      [-12, -48, -30, -7],
      [20, -50, 24, -6],
    ],
  },
  run: {
    lean: 14,
    arms: [
      [-46, -130, -38, -102],
      [34, -120, 58, -140],
    ],
    legs: [
      [-24, -52, -66, -44],
      [44, -66, 36, -14],
    ],
  },
  kick: {
    lean: -12,
    arms: [
      [-48, -140, -70, -120],
      [46, -146, 70, -160],
    ],
    legs: [
      [-4, -48, -16, -6],
      [46, -70, 90, -62],
    ],
  },
  reach: {
    lean: 0,
    arms: [
      [-30, -182, -32, -216],
      [30, -182, 36, -216],
    ],
    legs: [
      [-12, -48, -20, -6],
      [14, -48, 12, -6],
    ],
  },
  spike: {
    lean: -6,
    arms: [
      [-44, -132, -56, -108],
      [34, -180, 54, -210],
    ],
    legs: [
      [-6, -50, -44, -28],
      [20, -52, -8, -18],
    ],
  },
  bat: {
    lean: -8,
    arms: [
      [16, -128, 50, -152],
      [44, -134, 54, -156],
    ],
    legs: [
      [-22, -48, -52, -8],
      [38, -56, 42, -6],
    ],
  },
  crouch: {
    lean: 32,
    arms: [
      [8, -122, 44, -116],
      [38, -128, 62, -128],
    ],
    legs: [
      [8, -52, -22, -6],
      [38, -58, 24, -6],
    ],
  },
  wave: {
    lean: 0,
    arms: [
      [-25, -118, -24, -90],
      [44, -140, 58, -170],
    ],
    legs: [
      [-9, -48, -12, -6],
      [10, -48, 14, -6],
    ],
  },
};

const HEADWEAR = {
  topi: [
    drawPath('M-18-186-16-204 15-213 18-186Z', '#e9a3a0'),
    drawStroke('M-14-193-8-199-2-193 4-201 13-194', '#8f2438', 3),
  ],
  bun: drawCircle(-19, -180, 10, HAIR_COLOR),
  scarf: drawPath('M15-191C4-206-22-202-22-180L-28-146-9-160Q-12-188 15-191Z', '#e0344b'),
  helmet: [
    drawPath('M-20-176C-24-208 18-208 19-187L30-183H0V-174Z', '#12306f'),
    drawStroke('M0-176H21L16-165 0-170', '#dfe5ee', 2),
  ],
};

const WICKER_BASKET = [
  drawPath('M-76-166H-14L-22-84H-48Z', '#d19c52'),
  drawStroke(
    'M-76-166H-14M-69-146H-18M-62-126H-20M-55-106H-22M-56-166-40-86M-36-166-30-86',
    '#8f5f2c',
    3,
  ),
];

function drawLimb(start, [jointX, jointY, endX, endY], [upperColor, lowerColor], width) {
  return [
    drawStroke(`M${jointX} ${jointY} ${endX} ${endY}`, lowerColor, width * 0.78),
    drawStroke(`M${start} ${jointX} ${jointY}`, upperColor, width),
  ];
}

export function drawPerson({
  pose = 'stand',
  topColor = '#e0344b',
  legColor = '#27345c',
  sockColor = legColor,
  skirtColor,
  backpackColor,
  headwear,
  hasBasket,
  ...transform
}) {
  const { lean, arms, legs } = POSES[pose];
  const upperBody = [
    hasBasket && WICKER_BASKET,
    backpackColor && drawRect(-46, -160, 36, 60, backpackColor, 12),
    drawRect(-5, -168, 11, 16, SKIN_COLOR),
    drawPath('M-21-151Q0-163 21-151L18-86H-18Z', topColor),
    arms.map((arm, index) => drawLimb([index ? 16 : -16, -147], arm, [topColor, SKIN_COLOR], 13)),
    drawCircle(1, -179, 17, SKIN_COLOR),
    drawPath('M18-185C12-206-22-202-18-176L-12-168-6-183Q6-182 18-185Z', HAIR_COLOR),
    HEADWEAR[headwear],
  ];
  return drawGroup(transform, [
    legs.map((leg, index) => [
      drawLimb([index ? 8 : -8, -90], leg, [legColor, sockColor], 19),
      drawRect(leg[2] - 8, leg[3] - 2, 25, 10, HAIR_COLOR, 5),
    ]),
    skirtColor && [
      drawPath('M-19-94H19L33-16H-33Z', skirtColor),
      drawRect(-33, -22, 66, 7, '#ffc93c'),
    ],
    drawGroup({ y: -92, angle: lean }, drawGroup({ y: 92 }, upperBody)),
  ]);
}
