/* A likeness of the phone's theme, from --theme-accent, --theme-from and --theme-to. */

[data-atmosphere] {
  --ground: color-mix(in srgb, var(--theme-from) 12%, #07080c);
  --pane: color-mix(in srgb, var(--theme-from) 10%, #16181f);
  --from-glow: color-mix(in srgb, var(--theme-from) 70%, transparent);
  --to-glow: color-mix(in srgb, var(--theme-to) 60%, transparent);
  --speck: #fff;
  --bright: var(--speck) 0.6px, transparent 1.5px;
  --faint: var(--speck), transparent 1px;
  --specks:
    radial-gradient(circle at 18% 14%, var(--bright)) 0 0 / 97px 131px,
    radial-gradient(circle at 71% 33%, var(--bright)) 0 0 / 113px 89px,
    radial-gradient(circle at 37% 62%, var(--bright)) 0 0 / 127px 103px,
    radial-gradient(circle at 62% 11%, var(--faint)) 0 0 / 73px 79px,
    radial-gradient(circle at 14% 69%, var(--faint)) 0 0 / 79px 67px,
    radial-gradient(circle at 88% 81%, var(--faint)) 0 0 / 71px 97px;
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
    var(--specks),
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
  --speck: var(--theme-to);
  background:
    var(--specks),
    radial-gradient(70% 40% at 50% 108%, var(--theme-to), transparent),
    linear-gradient(transparent 15%, var(--from-glow)) var(--ground);
}

[data-atmosphere='nebula'] {
  background:
    var(--specks),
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
