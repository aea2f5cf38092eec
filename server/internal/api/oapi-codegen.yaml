package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket handler takes over the connection, which a strict handler cannot do.
  exclude-operation-ids: [openLiveSocket]
