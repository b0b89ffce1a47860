<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#1d4ed8" />
    <link rel="icon" href="data:," />
    <title>Choose a test account</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { max-width: 480px; margin: auto; background: #f8fafc; color: #1e293b; font: 16px/1.35 Inter, system-ui, sans-serif; }
      header { padding: 28px 20px 24px; border-radius: 0 0 25px 25px; background: linear-gradient(150deg, #1d4ed8, #2563eb 70%, #0ea5e9 130%); color: white; }
      h1 { margin-bottom: 4px; font-size: 26px; font-weight: 800; letter-spacing: -0.5px; }
      main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; padding: 16px 20px 24px; }
      button, input { min-height: 48px; border: 0; font: inherit; }
      button { cursor: pointer; }
      button:active { filter: brightness(0.94); }
      label { display: block; margin: 12px 0 8px; color: #475569; font-size: 12px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; }
      .account { display: flex; align-items: center; gap: 12px; width: 100%; padding: 11px 14px; border: 1px solid #e2e8f0; border-radius: 18px; background: white; color: inherit; text-align: left; }
      .person { flex: 1; }
      .person small { display: block; color: #64748b; font-size: 13px; }
      .avatar { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%; font-weight: 700; }
      .role { padding: 4px 8px; border-radius: 8px; font-size: 13px; font-weight: 700; text-transform: capitalize; }
      .user { background: #dbeafe; color: #1e40af; }
      .staff { background: #ccfbf1; color: #115e59; }
      .admin { background: #ede9fe; color: #5b21b6; }
      .row { display: flex; gap: 8px; }
      .row input { flex: 1; min-width: 0; padding: 0 14px; border: 1px solid #cbd5e1; border-radius: 14px; }
      .row button { padding: 0 18px; border-radius: 14px; background: #2563eb; color: white; font-weight: 700; }
      .cancel { width: 100%; background: none; color: #1d4ed8; font-weight: 700; }
    </style>
  </head>
  <body>
    <header>
      <h1>Choose a test account</h1>
      <p>Wardwell development sign-in</p>
    </header>
    <main>
      {{range .}}
      <form method="post">
        <input type="hidden" name="email" value="{{.Email}}" />
        <input type="hidden" name="name" value="{{.Name}}" />
        <button class="account">
          <span class="avatar {{.Role}}" aria-hidden="true">{{getInitials .Name}}</span>
          <span class="person"><b>{{.Name}}</b> <small>{{.Description}}</small></span>
          <span class="role {{.Role}}">{{.Role}}</span>
        </button>
      </form>
      {{end}}
      <form method="post">
        <label for="email">Another e-mail address</label>
        <div class="row">
          <input id="email" name="email" type="email" required autocapitalize="none" />
          <button>Continue</button>
        </div>
      </form>
      <form method="post"><button class="cancel">Cancel</button></form>
    </main>
  </body>
</html>
