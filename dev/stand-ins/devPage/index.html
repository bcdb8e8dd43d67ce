<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dasti dev page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>Dasti dev page</h1>
      <nav id="appLinks" class="actions" aria-label="App windows"></nav>
    </header>
    <main>
      <p id="error" role="alert"></p>
      <section aria-labelledby="mailTitle">
        <h2 id="mailTitle">Mail</h2>
        <ul id="messages" data-empty="No mail yet. Ask for a sign-in code in the app."></ul>
      </section>
      <div>
        <section aria-labelledby="clockTitle">
          <h2 id="clockTitle">Server clock</h2>
          <p id="now"></p>
          <div id="clockButtons" class="actions"></div>
          <p class="detail">The clock only moves forward. Each move runs the sweep.</p>
        </section>
        <section aria-labelledby="paymentsTitle">
          <h2 id="paymentsTitle">Unanswered payments</h2>
          <ul
            id="pendingPayments"
            data-empty="Choose “Leave unanswered” on the payment sheet to get one."
          ></ul>
        </section>
        <section aria-labelledby="loginsTitle">
          <h2 id="loginsTitle">Test logins</h2>
          <ul id="logins"></ul>
        </section>
        <section aria-labelledby="notificationsTitle">
          <h2 id="notificationsTitle">Push notifications</h2>
          <ul id="notifications" data-empty="None since this run started."></ul>
        </section>
      </div>
    </main>
  </body>
</html>
