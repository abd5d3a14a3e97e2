version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - nolintlint
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    generated: strict
    presets:
      - std-error-handling
    rules:
      # Handler names and parameters are fixed by the generated interface.
      - path: internal/httpapi/
        linters: [revive]
        text: "unused-parameter|exported method Server"

formatters:
  enable:
    - goimports
  settings:
    goimports:
      local-prefixes:
        - machikoe/server

run:
  allow-parallel-runners: true
