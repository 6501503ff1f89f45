import { execa } from 'execa';
import { eventually, launch } from './processes';

/** Each sound source plays its own pitch, in hertz. */
export const TONES = { system: 440, mic: 1000, headset: 1700, app: 2600 };

/** Monitor 0 holds OBS's own window; these two show the counter. */
export const MONITORS = { left: 1, right: 2 };

/**
 * Every frame carries a row of black and white cells: the wall clock when it was drawn,
 * in hundredths of a second, and then the monitor's number.
 */
export const COUNTER = { cells: 32, clockCells: 28, tickMs: 10 };

const OBS_WINDOW = { width: 1280, height: 900 };

function counterPicture(monitor: number, width: number, height: number) {
  const { cells, clockCells, tickMs } = COUNTER;
  const clock = `mod(round(T*${1000 / tickMs}),${2 ** clockCells})`;
  const value = `${clock}+${monitor * 2 ** clockCells}`;
  return [
    `color=size=${cells}x2:rate=30,format=gray,realtime`,
    `settb=${tickMs}/1000,setpts=RTCTIME/${tickMs * 1000}`,
    `geq=lum='255*mod(floor((${value})/pow(2,X)),2)'`,
    // Stamped a millisecond apart, so that ffplay shows each frame as soon as it is made.
    'settb=1/1000,setpts=N',
    `scale=${width}:${height / 2}:flags=neighbor,setsar=1,format=bgr0`,
    `pad=${width}:${height}:color=${monitor === MONITORS.left ? 'teal' : 'purple'}`,
  ].join(',');
}

async function startScreens(width: number, height: number) {
  const size = `${Math.max(OBS_WINDOW.width, 2 * width)}x${OBS_WINDOW.height + height}`;
  const server = launch(
    'Xvfb',
    `-displayfd 1 -nolisten unix -noreset -screen 0 ${size}x24`.split(' '),
  );
  const [number] = await eventually('Xvfb', () =>
    /^\d+$/m.exec(server.output()),
  );
  process.env.DISPLAY = `:${number}`;

  await execa`xrandr --setmonitor *Desk ${OBS_WINDOW.width}/340x${OBS_WINDOW.height}/240+0+0 screen`;
  const players = [];
  for (const [name, monitor] of Object.entries(MONITORS)) {
    const left = (monitor - 1) * width;
    await execa`xrandr --setmonitor ${name} ${width}/85x${height}/48+${left}+${OBS_WINDOW.height} none`;
    const options = `-v error -noborder -left ${left} -top ${OBS_WINDOW.height} -nofind_stream_info -f lavfi`;
    players.push(
      launch(
        'ffplay',
        [...options.split(' '), counterPicture(monitor, width, height)],
        { SDL_RENDER_DRIVER: 'software', SDL_FRAMEBUFFER_ACCELERATION: '0' },
      ),
    );
  }
  return [...players, server];
}

async function startSound() {
  const devices = ['system', 'mic', 'headset'] as const;
  const modules = [
    'module-native-protocol-unix',
    ...devices.flatMap(device => [
      `module-null-sink sink_name=${device} rate=48000 norewinds=1`,
      `module-sine sink=${device} frequency=${TONES[device]}`,
    ]),
  ];
  const server = launch('pulseaudio', [
    ...'-n --exit-idle-time=-1 --realtime=no --high-priority=no'.split(' '),
    ...modules.map(module => `--load=${module}`),
  ]);
  await eventually('PulseAudio', () => execa`pactl set-default-sink system`);
  // Quiet enough that all the tones together don't clip.
  for (const device of devices) {
    await execa`pactl set-source-volume ${device}.monitor 0.3`;
  }
  return server;
}

/**
 * The player's desk: monitors showing the counter, speakers and two microphones. It sets
 * DISPLAY for this process and its children. Start one at a time.
 */
export async function startDesk({ width = 320, height = 180 } = {}) {
  const programs = (
    await Promise.all([startScreens(width, height), startSound()])
  ).flat();
  return {
    width,
    height,
    /** An application that plays `TONES.app` on the speakers. */
    playApp: (name: string) =>
      launch('ffmpeg', [
        ...`-v error -f lavfi -i sine=${TONES.app}:r=48000`.split(' '),
        ...['-f', 'pulse', '-buffer_duration', '500', '-name', name, 'tone'],
      ]),
    stop: () => Promise.all(programs.map(program => program.kill('SIGTERM'))),
  };
}

export type Desk = Awaited<ReturnType<typeof startDesk>>;
