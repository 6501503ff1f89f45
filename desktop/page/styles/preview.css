/* A likeness of the phone's theme, from --theme-accent, --theme-from and --theme-to. */

[data-atmosphere] {
  --ground: color-mix(in srgb, var(--theme-from) 12%, #07080c);
  --pane: color-mix(in srgb, var(--theme-from) 10%, #16181f);
  --from-glow: color-mix(in srgb, var(--theme-from) 70%, transparent);
  --to-glow: color-mix(in srgb, var(--theme-to) 60%, transparent);
  --stars:
    radial-gradient(circle at 20% 30%, #fff 0.6px, transparent 1.2px) 0 0 / 43px
      37px,
    radial-gradient(circle at 70% 60%, #fff9 0.5px, transparent 1px) 0 0 / 29px
      53px;
  color: #f5f7fa;
}

[data-atmosphere='daylight'] {
  --pane: #fff;
  color: #1f2937;
  background:
    radial-gradient(110% 80% at 0 0, var(--from-glow), transparent),
    radial-gradient(120% 90% at 100% 100%, var(--theme-to), transparent) #f6fbfa;
}

[data-atmosphere='midnight'] {
  background:
    var(--stars),
    radial-gradient(120% 55% at 50% 110%, var(--to-glow), transparent),
    linear-gradient(var(--from-glow), transparent) var(--ground);
}

[data-atmosphere='aurora'] {
  background:
    radial-gradient(
      150% 70% at 15% -15%,
      transparent 40%,
      var(--from-glow) 72%,
      transparent 80%
    ),
    radial-gradient(
        170% 90% at 85% -5%,
        transparent 55%,
        var(--to-glow) 82%,
        transparent 91%
      )
      var(--ground);
}

[data-atmosphere='ember'] {
  background:
    radial-gradient(circle at 30% 70%, var(--theme-to) 0.8px, transparent 2px) 0
      0 / 47px 41px,
    radial-gradient(circle at 80% 30%, var(--to-glow) 0.6px, transparent 1.6px)
      0 0 / 31px 59px,
    radial-gradient(70% 40% at 50% 108%, var(--theme-to), transparent),
    linear-gradient(transparent 15%, var(--from-glow)) var(--ground);
}

[data-atmosphere='nebula'] {
  background:
    var(--stars),
    radial-gradient(65% 60% at 22% 28%, var(--from-glow), transparent),
    radial-gradient(60% 55% at 80% 74%, var(--to-glow), transparent)
      var(--ground);
}

[data-atmosphere='tide'] {
  background:
    radial-gradient(90% 30% at 20% 105%, var(--to-glow) 98%, transparent),
    radial-gradient(100% 48% at 90% 108%, var(--from-glow) 99%, transparent),
    radial-gradient(
        120% 66% at 5% 110%,
        transparent 30%,
        var(--from-glow) 99%,
        transparent
      )
      var(--ground);
}

[data-glass] .pane {
  border: 1px solid #ffffff2e;
  background: var(--pane);
}

[data-glass='clear'] .pane {
  border-color: #ffffff70;
  background: color-mix(in srgb, var(--pane) 15%, transparent);
}

[data-glass='frosted'] .pane {
  background: color-mix(in srgb, var(--pane) 55%, #ffffff26);
  backdrop-filter: blur(8px);
}

[data-glass='tinted'] .pane {
  border-color: var(--theme-accent);
  background: color-mix(in srgb, var(--pane) 55%, var(--theme-accent) 25%);
}

/* The phone's rule for labels: #111111 above a luminance of 0.5, otherwise white. */
.on-theme-accent {
  --label: clamp(0.0056, (0.5 - 0.2126 * r - 0.7152 * g - 0.0722 * b) * 1e9, 1);
  color: color(
    from var(--theme-accent) srgb-linear var(--label) var(--label) var(--label)
  );
  background: var(--theme-accent);
}
