import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** One run of a system program. A path travels as an argument, a variable or input, never as code. */
export interface Invocation {
  program: string;
  args: string[];
  input?: string;
  env?: Record<string, string>;
  windowsVerbatimArguments?: boolean;
  /** For a program whose exit code says nothing. */
  ignoresExitCode?: boolean;
}

export type Desktop = 'windows' | 'macos' | 'wayland' | 'x11';

export function detectDesktop(
  platform: NodeJS.Platform,
  env: NodeJS.ProcessEnv,
): Desktop | null {
  if (platform === 'win32') {
    return 'windows';
  }
  if (platform === 'darwin') {
    return 'macos';
  }
  if (env.WAYLAND_DISPLAY) {
    return 'wayland';
  }
  return env.DISPLAY ? 'x11' : null;
}

/** dbus-send splits its arrays at commas. */
const asUri = (file: string) => pathToFileURL(file).href.replaceAll(',', '%2C');

/** Ways to show a file in the file browser, best first. */
export function revealInvocations(
  desktop: Desktop,
  file: string,
): Invocation[] {
  switch (desktop) {
    case 'windows':
      // Explorer wants the quotes around the path alone, and no path can hold one.
      return [
        {
          program: 'explorer.exe',
          args: [`/select,"${file}"`],
          windowsVerbatimArguments: true,
          ignoresExitCode: true,
        },
      ];
    case 'macos':
      return [{ program: 'open', args: ['-R', file] }];
    default:
      return [
        {
          program: 'dbus-send',
          args: [
            '--session',
            '--print-reply',
            '--dest=org.freedesktop.FileManager1',
            '/org/freedesktop/FileManager1',
            'org.freedesktop.FileManager1.ShowItems',
            `array:string:${asUri(file)}`,
            'string:',
          ],
        },
        { program: 'xdg-open', args: [path.dirname(file)] },
      ];
  }
}

/** Ways to put a file itself, not its name, on the clipboard, best first. */
export function copyInvocations(desktop: Desktop, file: string): Invocation[] {
  const input = `${asUri(file)}\r\n`;
  const xclip = {
    program: 'xclip',
    args: ['-selection', 'clipboard', '-target', 'text/uri-list'],
    input,
  };
  switch (desktop) {
    case 'windows':
      return [
        {
          program: 'powershell.exe',
          args: [
            ...['-NoProfile', '-NonInteractive', '-Command'],
            'Set-Clipboard -LiteralPath $env:CLIPPERCH_FILE',
          ],
          env: { CLIPPERCH_FILE: file },
        },
      ];
    case 'macos':
      return [
        {
          program: 'osascript',
          args: [
            ...['-e', 'on run argv'],
            ...['-e', 'set the clipboard to POSIX file (item 1 of argv)'],
            ...['-e', 'end run', file],
          ],
        },
      ];
    case 'wayland':
      return [
        { program: 'wl-copy', args: ['--type', 'text/uri-list'], input },
        xclip,
      ];
    case 'x11':
      return [xclip];
  }
}
