package: contract
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [QR, IDs]
  # issue_detail.go declares this schema.
  exclude-schemas: [IssueDetail]
  overlay:
    path: overlay.yaml
additional-imports:
  - package: wardwell/server/internal/domain
