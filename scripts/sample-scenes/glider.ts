import {
  gauge,
  glow,
  noise,
  repeat,
  ridge,
  sky,
  type Scene,
} from '@/scripts/sample-scenes/drawing';

const pine = (x: number, size: number) =>
  `<path transform="translate(${x} 366) scale(${size})" fill="#10232e" d="M-26 0l16-30h-9l13-26h-7L0-88l13 32H6l13 26h-9L26 0z"/>`;

const tower = (x: number) =>
  `<g transform="translate(${x} 300)" fill="#3d4560">
    <path d="M-17 0l4-104h-7L0-146l20 42h-7L17 0zM14 0v-58h-4l16-28 16 28h-4V0z"/>
    ${glow(0, -88, 24, '#ffe08a')}<rect x="-4" y="-96" width="8" height="15" rx="4" fill="#fff1b8"/>
  </g>`;

const pilot = (x: number, y: number, tilt: number) =>
  `<g transform="translate(${x} ${y}) rotate(${tilt}) scale(1.15)">
    <path d="M-50-8L0 42 50-8" fill="none" stroke="#3a2a33" stroke-width="1.5"/>
    <path d="M-58-4Q0-64 58-4 0-26-58-4z" fill="#12857c"/>
    <path d="M-16-32Q0-36 16-32L11-15h-22z" fill="#fff6e0"/>
    <circle cy="38" r="7" fill="#2a2030"/>
    <path d="M0 47l-3 17-13 12M-3 64l3 16" fill="none" stroke="#2a2030" stroke-width="8" stroke-linecap="round"/>
    <path d="M-2 44l-30-3 7 10z" fill="#e03e3e"/>
  </g>`;

/** A glide through a ring, over mountains at sunrise. */
export const glider: Scene = time =>
  `${sky(['#f58f6b', '#ffcf8f', '#fff1c9'], 260)}
  ${glow(190, 150 - time * 60, 170, '#fffbe6')}
  <circle cx="190" cy="${150 - time * 60}" r="38" fill="#fffdf2"/>
  ${ridge({ base: 232, rise: 104, step: 86, drift: time * 40, fill: '#e3a08b' })}
  ${ridge({ base: 272, rise: 86, step: 70, drift: time * 110, fill: '#9c7283' })}
  ${tower(590 - time * 200)}
  ${ridge({ base: 312, rise: 60, step: 96, drift: time * 200, fill: '#3d4560' })}
  ${repeat(15, index => pine(index * 72 + noise(index) * 40 - time * 380, 0.55 + noise(index + 9) * 0.6))}
  <ellipse cx="${500 - time * 240}" cy="150" rx="${20 + time * 14}" ry="${54 + time * 40}" fill="none" stroke="#fff" stroke-width="6"/>
  ${pilot(130 + time * 320, 84 + Math.sin(time * 2.2) * 42, 12 - time * 22)}
  ${gauge(20, 1 - time * 0.6, '#b6f5a0')}`;
