package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The socket frames are referenced by no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
