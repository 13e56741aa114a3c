package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket messages are referenced by no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date:
          type: string
        date-time:
          type: Timestamp
