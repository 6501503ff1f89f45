import {
  gauge,
  glow,
  gradient,
  repeat,
  ridge,
  sky,
  stars,
  type Scene,
} from '@/scripts/sample-scenes/drawing';

const HORIZON = 192;
const depthToY = (depth: number) => HORIZON + 168 * depth;

const car = (x: number, y: number, size: number, lean: number, paint: string) =>
  `<g transform="translate(${x} ${y}) scale(${size}) rotate(${lean})">
    <ellipse cy="4" rx="70" ry="9" opacity=".45"/>
    <rect x="-58" y="-16" width="22" height="22" rx="5" fill="#090414"/>
    <rect x="36" y="-16" width="22" height="22" rx="5" fill="#090414"/>
    <path d="M-62-8v-20l18-10 14-22h60l14 22 18 10v20z" fill="${paint}"/>
    <path d="M-36-39l10-16h52l10 16z" fill="#1b0f3d"/>
    <rect x="-56" y="-29" width="112" height="13" rx="4" fill="#1b0f3d"/>
    <path d="M-50-22h32M18-22h32" stroke="#ff4d6d" stroke-width="6" stroke-linecap="round"/>
  </g>`;

function laneMark(depth: number) {
  const [far, near] = [depth ** 2, (depth + 0.08) ** 2];
  return `<path fill="#ffe9a8" d="M${320 - 6 * far} ${depthToY(far)}h${12 * far}L${320 + 6 * near} ${depthToY(near)}h${-12 * near}z"/>`;
}

/** An overtake on a neon highway. */
export const racer: Scene = time => {
  const rival = 0.14 + time ** 1.6 * 0.95;
  const roll = (time * 2.6) % 1;
  return `${sky(['#16093a', '#5b1a7a', '#f0508c', '#ffb36b'], HORIZON)}
    ${stars(16, 80)}${gradient('sun', ['#fff3a3', '#ff7a59'])}
    ${glow(330 - time * 30, 130, 150, '#ffb36b')}
    <circle cx="${330 - time * 30}" cy="${118 + time * 34}" r="66" fill="url(#sun)"/>
    ${ridge({ base: 200, rise: 52, step: 62, drift: time * 70, fill: '#3a1466' })}
    <rect y="${HORIZON}" width="640" height="168" fill="#220b4a"/>
    ${repeat(5, index => `<path d="M0 ${depthToY(((index + roll) / 5) ** 2)}h640" stroke="#7d2bc4" stroke-width="2"/>`)}
    <path d="M308 ${HORIZON}h24L640 360H0z" fill="#120629"/>
    <path d="M308 ${HORIZON}L-14 360H8zM332 ${HORIZON}L654 360h-22z" fill="#3df0ff"/>
    ${repeat(5, index => laneMark((index + roll) / 5))}
    ${car(320 - rival * 150, depthToY(rival), rival * 1.25, 0, '#ffc53d')}
    ${car(235 + Math.sin(time * 2) * 190, 322, 1.2, Math.cos(time * 2.6) * 5, '#e9f4ff')}
    ${gauge(20, 0.35 + time * 0.65, '#3df0ff')}`;
};
