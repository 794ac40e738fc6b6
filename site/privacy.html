<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy policy · Divo</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <p>Divo, the Parsi calendar</p>
      <h1>Privacy policy</h1>
    </header>
    <main>
      <section class="card">
        <h2>In short</h2>
        <ul>
          <li>Divo works without an account. It then sends us nothing.</li>
          <li>
            With an account, we store your e-mail address and your events, so that they reach your other
            phones.
          </li>
          <li>Relatives see only the dates that you choose to share, and never your notes.</li>
          <li>Divo has no advertising, analytics or tracking, and we do not sell your data.</li>
        </ul>
      </section>
      <p>
        This policy covers the Divo app for Android and iOS. “We” means its publisher, who is named on Divo’s
        page in Google Play and the App Store.
      </p>

      <h2>What stays on your phone</h2>
      <p>Divo never sends us these, even when you have an account:</p>
      <ul>
        <li>Your city, your settings and your searches.</li>
        <li>The prayers that you read, your favourites, and the texts in My prayers.</li>
        <li>The list of names in your Naamgrahan.</li>
        <li>
          Your location. Divo reads it approximately, and only when you tap “Use my location”, to find the
          nearest city. If no city is close, your position to about 10 km is saved with your settings, and so
          is in your backups.
        </li>
        <li>
          Files that you import, such as a calendar, a contacts file or a spreadsheet. They are read on the
          phone. The events that you add from them are like any other event, so they sync if you have an
          account. Divo has no access to your phone’s contacts or calendar.
        </li>
      </ul>
      <p>
        Without an account, your events stay on your phone too. Reminders, widgets, printed calendars and
        greeting cards are all made on the phone.
      </p>
      <p>
        If your phone’s own backup is turned on, it includes Divo’s events, settings, names and prayers, and
        the dates that you follow, but not your password. That backup is kept by Google, Apple or your phone’s
        maker, and we cannot read it.
      </p>

      <h2>What we store if you have an account</h2>
      <ul>
        <li>
          <strong>Your sign-in:</strong> your e-mail address, a scrambled form (hash) of your password, an
          account number, and when you signed up and last signed in.
        </li>
        <li>
          <strong>Your events:</strong> their titles, kinds, dates, times, time zones, places, notes and
          reminders. They may name other people, and may show your religion. When you sign in, Divo asks
          before it moves the events that are already on your phone.
        </li>
        <li>
          <strong>A record of changes:</strong> when each event was edited, and a random code for the phone
          that edited it. If two phones change one event, both versions are kept until you choose.
        </li>
        <li>
          <strong>Server logs:</strong> the time of each request, your internet (IP) address, and the kind of
          phone software that sent it.
        </li>
      </ul>
      <p>
        We use this only to give you the sync and sharing that you asked for, and to keep them secure. We
        e-mail you only to confirm or change your address, to reset your password, or to answer you.
      </p>

      <h2>Sharing dates with family</h2>
      <p>
        No relative sees anything until you invite them and they enter your code. A code admits one account,
        within 7 days.
      </p>
      <ul>
        <li>
          A relative who follows you sees the name that you gave, and the events that you share, with their
          times and places. They cannot change them, and never receive your notes, reminders or private
          events. A shared event with a time, or a recent passing, also carries your phone’s time zone.
        </li>
        <li>When you follow a relative, they see the name that you gave and your e-mail address.</li>
        <li>
          For this we store those names, who follows whom, your open invitations and whom they no longer
          admit, and the times at which you entered a wrong code.
        </li>
        <li>
          Either of you can stop at any time, under More, then Family. The shared dates leave the follower’s
          phone when it next syncs. Any copy that they made for themselves stays with them.
        </li>
      </ul>

      <h2>Who else can see your data</h2>
      <p>
        Google stores and processes account data for us, through its Firebase service. Events are stored in
        Mumbai, India. Google may process your sign-in in the United States and other countries. We give your
        data to nobody else, unless the law requires it.
      </p>
      <p>
        Your data is encrypted on its way to the server and in storage there. It is not end-to-end encrypted,
        so those who run Divo’s server could read your events.
      </p>
      <p>
        Widgets and reminders show event titles to anyone who can see your screen. A backup, an exported file,
        a printout or a card can be read by anyone you give it to.
      </p>

      <h2>How long it is kept</h2>
      <ul>
        <li>Your account and its events are kept until you delete them.</li>
        <li>
          When you delete an event, the next sync erases its contents from the server, which keeps only a
          record that it was deleted. It stays in Recently removed on your phones for 30 days.
        </li>
        <li>
          When you delete your account, its number alone is kept for about 30 days, so that another phone
          cannot upload your events again.
        </li>
        <li>
          Server logs are kept for about 30 days. Google may take up to 180 days to clear deleted data from
          its own backups.
        </li>
      </ul>

      <h2>Your choices</h2>
      <ul>
        <li>You can see, correct and delete your events in the app.</li>
        <li>
          For a copy of your events, settings, Naamgrahan and My prayers, open More, then “Backup, export and
          import”, then “Make a backup”.
        </li>
        <li>You can refuse location and notifications. The rest of Divo still works.</li>
        <li>You can <a href="delete-account.html">delete your account</a>, with or without the app.</li>
        <li>
          You can ask us what we hold about you, or to correct or erase it. You can also complain to your
          country’s data protection authority.
        </li>
      </ul>

      <h2>Children</h2>
      <p>Accounts are meant for adults. If a child has made one, write to us and we will delete it.</p>

      <h2>Questions and changes</h2>
      <p>Write to <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>.</p>
      <p>When Divo changes how it uses data, we update this page. It was last changed on 8 January 2027.</p>
    </main>
  </body>
</html>
