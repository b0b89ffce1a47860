version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - lll
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        domain:
          files: ['**/internal/domain/**', '!$test']
          deny:
            - { pkg: wardwell/server, desc: The domain imports none of our packages. }
            - { pkg: github.com/jackc, desc: The domain does not access the database. }
            - { pkg: net/http, desc: The domain does not depend on HTTP. }
        postgres:
          files: ['**/internal/postgres/**', '**/internal/contract/**', '!$test']
          list-mode: lax
          allow:
            - wardwell/server/internal/domain
            - wardwell/server/internal/events
            - wardwell/server/migrations
          deny:
            - { pkg: wardwell/server, desc: The store and the contract import no layer above them. }
        below-api:
          files:
            - '**/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/apitest/**'
            - '!$test'
          deny:
            - { pkg: wardwell/server/internal/api, desc: Only package app imports the API. }
            - { pkg: wardwell/server/internal/app, desc: Only entry points import package app. }
        api:
          files: ['**/internal/api/**', '!$test']
          deny:
            - { pkg: github.com/jackc, desc: Handlers access the database through the store. }
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/*test/**', '!$test']
          deny:
            - { pkg: wardwell/server/dev, desc: Stand-ins stay out of the production binary. }
            - { pkg: wardwell/server/internal/apitest, desc: Only tests import the harness. }
            - { pkg: wardwell/server/internal/postgrestest, desc: Only tests import the harness. }
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
    lll:
      line-length: 120
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      disable: [require-error]
  exclusions:
    presets: [common-false-positives, std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [wardwell/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
