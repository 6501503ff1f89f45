import {
  gauge,
  glow,
  gradient,
  noise,
  repeat,
  sky,
  stars,
  type Scene,
} from '@/scripts/sample-scenes/drawing';

const HIT_AT = 0.55;

const fighter = (x: number, y: number, firing: boolean) =>
  `<g transform="translate(${x} ${y}) rotate(-14) scale(1.2)">
    ${glow(-46, 0, 46, '#3dc8ff')}<path d="M-36-7l-52 7 52 7z" fill="#9ff0ff"/>
    <path d="M-42-38l46 30v16l-46 30 12-38z" fill="#7f93c9"/>
    <path d="M-38-11H8L58 0 8 11h-46z" fill="#f1f5ff"/>
    <ellipse cx="8" rx="15" ry="5" fill="#1d5fd6"/>
    ${firing ? '<path d="M76-4h44M146 0h44" stroke="#6dffb0" stroke-width="5" stroke-linecap="round"/>' : ''}
  </g>`;

const saucer = `<ellipse cy="-12" rx="26" ry="22" fill="#ffb3d9"/>
  <ellipse rx="62" ry="19" fill="#d12f7a"/>
  ${repeat(4, index => `<circle cx="${index * 24 - 36}" cy="3" r="4" fill="#ffe98a"/>`)}`;

const burst = (radius: number, fill: string) =>
  `<polygon fill="${fill}" points="${repeat(20, index => {
    const reach = radius * (index % 2 ? 0.55 : 0.8 + noise(index) * 0.35);
    const angle = (index * Math.PI) / 10;
    return `${Math.cos(angle) * reach},${Math.sin(angle) * reach} `;
  })}"/>`;

const explosion = (age: number) =>
  `${glow(0, 0, 110 + age * 110, '#ff7a3d')}
  <g opacity="${1.15 - age ** 2 * 0.7}" transform="rotate(${age * 30})">
    ${burst(58 + age * 66, '#ff7a3d')}${burst(40 + age * 44, '#ffd23d')}${burst(22 + age * 22, '#fff')}
  </g>`;

/** A chase above a planet, ending in a hit. */
export const starfighter: Scene = time =>
  `${sky(['#050820', '#141a52', '#27206b'])}${glow(170, 70, 240, '#5b2bb5')}
  ${stars(40, 300, time * 160)}${gradient('planet', ['#5ff0d2', '#12407f', '#071233', '#071233'])}
  ${glow(470 - time * 150, 540, 360, '#2fc9e0')}
  <circle cx="${470 - time * 150}" cy="550" r="290" fill="url(#planet)"/>
  <circle cx="${300 - time * 70}" cy="56" r="18" fill="#b9b4ec"/>
  <g transform="translate(${540 - time * 90} ${100 + Math.sin(time * 2.4) * 44}) rotate(-10)">
    ${time < HIT_AT ? saucer : explosion((time - HIT_AT) / (1 - HIT_AT))}
  </g>
  ${fighter(120 + time * 130, 250 - Math.sin(time * 2.4) * 56, time > 0.1 && time < HIT_AT + 0.1)}
  ${gauge(20, 0.9, '#6dffb0')}${gauge(36, 1 - time * 0.7, '#3dc8ff')}`;
