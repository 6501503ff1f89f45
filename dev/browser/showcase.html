<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>ClipPerch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./showcase.css" />
  </head>
  <body>
    <section class="phone">
      <p><b>The phone.</b> Tap the computer to pair.</p>
      <iframe title="Phone" src="/?COMPUTER" allow="screen-wake-lock"></iframe>
    </section>
    <section class="computer">
      <p><b>The computer.</b> Check the code and allow it here.</p>
      <iframe title="Computer" src="/computer/"></iframe>
    </section>
  </body>
</html>
