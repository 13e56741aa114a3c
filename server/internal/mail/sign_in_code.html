<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Stickwise sign-in code</title>
  </head>
  <body style="font-family: system-ui, sans-serif; font-size: 16px; line-height: 1.5">
    <div style="max-width: 440px; margin: 0 auto; padding: 32px 20px">
      <h1 style="font-size: 20px">Your Stickwise sign-in code</h1>
      <p style="margin: 24px 0; font-size: 40px; font-weight: 700; letter-spacing: 8px">
        {{.Code}}
      </p>
      <p>
        Enter it in the app within {{.LifetimeMinutes}} minutes of asking for it. It works once.
      </p>
      <p>If you didn't ask for a code, you can ignore this email. Nobody can sign in without it.</p>
    </div>
  </body>
</html>
