@tailwind base;
@tailwind components;
@tailwind utilities;

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@/src/assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --page: #f4f9f8;
  --wash-from: #42a59f38;
  --wash-to: #a3f7b566;
  --surface: #ffffff;
  --well: #f1f4f5;
  --line: #e5e7eb;
  --outline: #8b929e;
  --ink: #1f2937;
  --muted: #565e6c;
  --accent: #2e7d78;
  --on-accent: #ffffff;
  --accent-ink: #256a66;
  --tint: #e3f7f3;
  --danger: #c00e4d;
  --danger-soft: #fde7ef;
  --danger-fill: #d40f54;
  --success: #0b7038;
  --success-soft: #e0f8ea;
  --warning: #7a5a06;
  --warning-soft: #fef3d3;
  --info: #2860b8;
  --info-soft: #e6effe;
  --scrim: #00000080;
  --bezel: #05080a;
  --card-shadow: 0 1px 2px #123c3a0f, 0 8px 24px -12px #123c3a24;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1214;
    --wash-from: #42a59f2e;
    --wash-to: #a3f7b512;
    --surface: #162023;
    --well: #222f33;
    --line: #2a383c;
    --outline: #6c7d82;
    --ink: #f2f6f6;
    --muted: #a5b4b7;
    --accent-ink: #74d6c0;
    --tint: #173635;
    --danger: #ff8fb4;
    --danger-soft: #3b1c29;
    --success: #5be39a;
    --success-soft: #153627;
    --warning: #fbcd55;
    --warning-soft: #392f14;
    --info: #93bbff;
    --info-soft: #1a2c47;
    --card-shadow: 0 0 0 1px #ffffff0f;
  }
}

@layer base {
  body {
    @apply min-h-screen text-ink antialiased;
    background:
      radial-gradient(70rem 36rem at 0 0, var(--wash-from), transparent)
        no-repeat,
      radial-gradient(60rem 40rem at 100% 6rem, var(--wash-to), transparent)
        no-repeat var(--page);
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent-ink;
  }

  fieldset {
    min-width: 0;
  }

  dialog::backdrop {
    background: var(--scrim);
  }

  @media (prefers-reduced-motion: no-preference) {
    dialog[open] {
      animation: spring-in 260ms cubic-bezier(0.3, 1.4, 0.5, 1);
    }
  }
}

@layer components {
  .logo {
    background: url('@/src/assets/logo.svg') center / contain no-repeat;
  }

  /* A native input laid unseen over its label, which shows the focus in its place. */
  .choice {
    @apply relative outline-2 outline-offset-4 outline-accent-ink has-[:focus-visible]:outline;
  }

  .choice > input {
    @apply absolute inset-0 z-10 size-full cursor-pointer opacity-0;
  }
}

@keyframes spring-in {
  from {
    transform: scale(0.92);
  }
}
