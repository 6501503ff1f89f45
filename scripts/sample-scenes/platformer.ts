import { glow, repeat, sky, type Scene } from '@/scripts/sample-scenes/drawing';

const leap = (progress: number) => ({
  x: 170 + progress * 400,
  y: 268 - progress * 24 - Math.sin(progress * Math.PI) * 125,
});

const cloud = (x: number, y: number) =>
  `<path transform="translate(${x} ${y})" fill="#fff" opacity=".9" d="M0 0a16 16 0 0 1 6-31 26 26 0 0 1 48-6 19 19 0 0 1 22 37z"/>`;

const cliff = (x: number, y: number, width: number) =>
  `<rect x="${x + 8}" y="${y}" width="${width - 16}" height="140" fill="#a8643c"/>
   <rect x="${x + 8}" y="${y}" width="${width - 16}" height="38" fill="#874b2e"/>
   <rect x="${x}" y="${y}" width="${width}" height="24" rx="12" fill="#4fc24a"/>`;

function coin(progress: number) {
  const { x, y } = leap(progress);
  return `<ellipse cx="${x}" cy="${y - 26}" rx="10" ry="13" fill="#ffd93b" stroke="#e89b0c" stroke-width="3"/>`;
}

function bird(time: number) {
  const { x, y } = leap(time);
  return `<g transform="translate(${x} ${y - 32}) rotate(${Math.sin(time * 2 * Math.PI) * -16}) scale(1.15)">
    <path d="M-7 18v10M7 18v10" stroke="#7a3b12" stroke-width="4" stroke-linecap="round"/>
    <path d="M-16 4l-22-16 4 22z" fill="#c62f3e"/><circle r="22" fill="#f0484f"/>
    <ellipse cx="6" cy="10" rx="13" ry="10" fill="#ffe3cf"/>
    <ellipse cx="-12" rx="13" ry="7" fill="#c62f3e" transform="rotate(${Math.sin(time * 20) * 35})"/>
    <path d="M19-8l14 6-14 6z" fill="#ffb400"/>
    <circle cx="9" cy="-8" r="6.5" fill="#fff"/><circle cx="11" cy="-8" r="3.2" fill="#222"/>
  </g>`;
}

/** A bird takes a row of coins on its way over a gap. */
export const platformer: Scene = time =>
  `${sky(['#2f9bf0', '#8fdcff', '#e6fbff'])}${glow(540, 50, 130, '#fffbd1')}
  ${repeat(4, index => cloud(60 + index * 210 - time * 50, 96 + (index % 2) * 44))}
  ${repeat(4, index => `<ellipse cx="${index * 250 - time * 60}" cy="330" rx="170" ry="${150 - (index % 2) * 30}" fill="#8fdcb4"/>`)}
  ${repeat(5, index => `<ellipse cx="${90 + index * 200 - time * 100}" cy="350" rx="130" ry="${85 + (index % 2) * 25}" fill="#5cc48f"/>`)}
  <rect y="328" width="640" height="32" fill="#2aa7e0"/>
  <g transform="translate(${-time * 150})">
    ${cliff(-30, 268, 250)}${cliff(520, 244, 320)}
    <path d="M700 244V130" stroke="#fff" stroke-width="6" stroke-linecap="round"/>
    <path d="M703 132l52 19-52 19z" fill="#f0484f"/>
    ${repeat(6, index => ((index + 1) / 7 > time + 0.05 ? coin((index + 1) / 7) : ''))}
    ${bird(time)}
  </g>
  ${repeat(3, index => `<path transform="translate(${32 + index * 30} 26)" fill="#ff4d6d" stroke="#fff" stroke-width="2" d="M0 13C-22-2-7-15 0-4 7-15 22-2 0 13z"/>`)}`;
