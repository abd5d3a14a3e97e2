package: api
output: internal/httpapi/api/api.gen.go
generate:
  chi-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
