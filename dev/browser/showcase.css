body {
  display: flex;
  box-sizing: border-box;
  height: 100dvh;
  margin: 0;
}

section {
  display: flex;
  flex: 1;
  flex-direction: column;
}

iframe {
  flex: 1;
  border: 0;
}

p,
.computer {
  display: none;
}

/* At phone and tablet size the app fills the window. */
@media (min-width: 1200px) and (hover: hover) {
  body {
    align-items: center;
    justify-content: center;
    gap: 56px;
    padding: 20px 40px 28px;
    background: linear-gradient(135deg, #cdeee9, #e9fbee);
    color: #1f2937;
    font:
      15px system-ui,
      sans-serif;
  }

  section {
    height: min(100%, 900px);
  }

  p {
    display: block;
    margin: 0 0 12px;
    text-align: center;
  }

  iframe {
    box-shadow: 0 16px 48px #1f293733;
    background: #fff;
  }

  .phone {
    flex: 0 0 410px;
  }

  .phone iframe {
    border: 10px solid #111827;
    border-radius: 36px;
  }

  .computer {
    display: flex;
    max-width: 720px;
  }

  .computer iframe {
    border-radius: 20px;
  }
}
