<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Divo</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <p>Divo, the Parsi calendar</p>
      <h1>Delete your account</h1>
    </header>
    <main>
      <p>
        You can delete your Divo account and its data in the app, or ask us by e-mail. It cannot be undone. To
        keep your dates, first open More, then “Backup, export and import”, then “Make a backup”.
      </p>
      <section class="card">
        <h2>In the app</h2>
        <ol>
          <li>Open <strong>More</strong>, then <strong>Account</strong>.</li>
          <li>Tap <strong>Delete account</strong>.</li>
          <li>Enter your password, and tap <strong>Delete everything</strong>.</li>
        </ol>
        <p>Your account is deleted at once.</p>
      </section>

      <h2>Without the app</h2>
      <ol>
        <li>
          Write to <strong>{{contactEmail}}</strong> from the address that you use for Divo, with the subject
          “Delete my Divo account”. Never send your password.
        </li>
        <li>We will write to that address, to check that the request is yours.</li>
        <li>Once you confirm, we delete the account within 30 days, and tell you when it is done.</li>
      </ol>
      <a class="button" href="mailto:{{contactEmail}}?subject=Delete%20my%20Divo%20account">Ask by e-mail</a>

      <h2>What is deleted</h2>
      <ul>
        <li>Your e-mail address and password.</li>
        <li>All your events, with their notes and reminders.</li>
        <li>
          Your invitations, and your links to relatives in both directions. Your shared dates leave their
          phones when they next sync.
        </li>
      </ul>

      <h2>What remains</h2>
      <ul>
        <li>
          Your account’s number, for about 30 days, so that another phone cannot upload your events again.
        </li>
        <li>
          Server logs, which include your internet (IP) address, for about 30 days. Google, which stores the
          data for us, may take up to 180 days to clear its own backups.
        </li>
        <li>
          What is on your phones. Deleting in the app erases the account’s events from that phone. Any other
          phone keeps them until you sign out there. Your settings, My prayers and Naamgrahan stay until you
          remove the app. An event that you deleted before you signed in stays in Recently removed for its 30
          days.
        </li>
        <li>
          Your phone’s own backup, files that you exported, and copies that relatives made for themselves.
        </li>
      </ul>

      <h2>Deleting only some data</h2>
      <p>
        You can keep your account and delete any event in the app. Its contents leave the server at the next
        sync. If you never made an account, we hold nothing about you.
      </p>
      <p>Read more in the <a href="privacy.html">privacy policy</a>.</p>
    </main>
  </body>
</html>
