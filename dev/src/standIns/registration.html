<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Reserve a registration</title>
  <main style="max-width: 32rem; margin: 20vh auto; padding: 16px; font: 15px/1.5 system-ui">
    <h1>Reserve a registration</h1>
    <p>
      This page stands in for the agency's own website. In production, the app opens the address in
      <code>REGISTRATION_URL</code>.
    </p>
  </main>
</html>
