import type { Page } from '@playwright/test';

const byRole =
  (role: Parameters<Page['getByRole']>[0]) =>
  (page: Page, name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const field = byRole('textbox');
export const toggle = byRole('switch');
export const meter = byRole('progressbar');
export const group = byRole('group');
export const slider = byRole('slider');
export const toasts = (page: Page) => page.getByTestId('toasts');

export const NO_RESPONSE = "Computer didn't respond";

export const BUFFER_OFF = {
  code: 'buffer-off',
  message: 'The replay buffer is off',
};

export const NIGHT = {
  atmosphere: 'nebula',
  accent: '#FFE14D',
  gradientFrom: '#5B2A9D',
  gradientTo: '#D0428F',
  glassStyle: 'frosted',
} as const;
