version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gosec
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/internal/**', '**/server/cmd/**', '!$test']
          deny:
            - pkg: duedam/server/dev
              desc: production code must build with dev/ deleted
    misspell:
      # "analyse" and "cancelled" are part of the API.
      ignore-rules: [analyse, cancelled]
  exclusions:
    generated: lax
    presets: [std-error-handling]
    rules:
      # These run only on a developer's machine, on paths and commands that they choose themselves.
      - path: (_test\.go|^bench/|^dev/)
        linters: [gosec]

formatters:
  enable: [gofmt]
