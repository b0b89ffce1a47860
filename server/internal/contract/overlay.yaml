# Go-specific additions to openapi.yaml. A test compares each validate tag with its schema.
# A null for a field tagged `nullable` decodes as empty text; for any other field it means absent.
overlay: 1.0.0
info: { title: Go types and validator tags, version: 1.0.0 }
actions:
  - target: $.components.schemas.Role
    update: { x-go-type: domain.Role }
  - target: $.components.schemas.StaffRole
    update: { x-go-type: domain.Role }
  - target: $.components.schemas.Locale
    update: { x-go-type: domain.Locale }
  - target: $.components.schemas.Category
    update: { x-go-type: domain.Category }
  - target: $.components.schemas.Status
    update: { x-go-type: domain.Status }
  - target: $.components.schemas.Action
    update: { x-go-type: domain.Action }
  - target: $.components.schemas.UpdateKind
    update: { x-go-type: domain.UpdateKind }
  - target: $.components.schemas.MediaType
    update: { x-go-type: domain.MediaType }
  - target: $.components.schemas.ErrorCode
    update: { x-go-type: domain.ErrorCode }

  - target: $.components.schemas.SessionRequest.properties.code
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=128' }
  - target: $.components.schemas.SessionRequest.properties.codeVerifier
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=43,max=128' }

  - target: $.components.schemas.AccountPatch.properties.pushId
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200', nullable: 'true' }
  - target: $.components.schemas.AccountPatch.properties.locale
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=en es hi' }

  - target: $.components.schemas.AreaRequest.properties.name
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=60' }
  - target: $.components.schemas.AreaRequest.properties.floor
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30', nullable: 'true' }

  - target: $.components.schemas.AreaPatch.properties.name
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' }
  - target: $.components.schemas.AreaPatch.properties.floor
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30', nullable: 'true' }

  - target: $.components.schemas.StaffRequest.properties.email
    update:
      x-go-type: string
      x-oapi-codegen-extra-tags: { validate: 'required,max=254,email' }
  - target: $.components.schemas.StaffRequest.properties.displayName
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=80' }
  - target: $.components.schemas.StaffRequest.properties.role
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,oneof=staff admin' }
  - target: $.components.schemas.StaffRequest.properties.department
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60', nullable: 'true' }
  - target: $.components.schemas.StaffRequest.properties.skills
    update:
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,max=4,dive,oneof=cleaning noise maintenance staff_shortage'

  - target: $.components.schemas.StaffPatch.properties.email
    update:
      x-go-type: string
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=254,email' }
  - target: $.components.schemas.StaffPatch.properties.displayName
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=80' }
  - target: $.components.schemas.StaffPatch.properties.role
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=staff admin' }
  - target: $.components.schemas.StaffPatch.properties.department
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60', nullable: 'true' }
  - target: $.components.schemas.StaffPatch.properties.skills
    update:
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,max=4,dive,oneof=cleaning noise maintenance staff_shortage'

  - target: $.components.schemas.IssueRequest.properties.id
    update:
      x-oapi-codegen-extra-tags: { validate: 'required' }
  - target: $.components.schemas.IssueRequest.properties.qrToken
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,qr_token' }
  - target: $.components.schemas.IssueRequest.properties.category
    update:
      x-oapi-codegen-extra-tags:
        validate: 'required,oneof=cleaning noise maintenance staff_shortage'
  - target: $.components.schemas.IssueRequest.properties.description
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=10,max=1000' }
  - target: $.components.schemas.IssueRequest.properties.roomLabel
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=40' }
  - target: $.components.schemas.IssueRequest.properties.mediaIds
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4' }

  - target: $.components.schemas.IssuePatch.properties.category
    update:
      x-oapi-codegen-extra-tags:
        validate: 'required,oneof=cleaning noise maintenance staff_shortage'

  - target: $.components.schemas.TransitionRequest.properties.updateId
    update:
      x-oapi-codegen-extra-tags: { validate: 'required' }
  - target: $.components.schemas.TransitionRequest.properties.action
    update:
      x-oapi-codegen-extra-tags:
        validate: 'required,oneof=assign start note work_done send_back resolve reject cancel'
  - target: $.components.schemas.TransitionRequest.properties.note
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=500' }
  - target: $.components.schemas.TransitionRequest.properties.mediaIds
    update:
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4' }

  - target: $.components.schemas.AcknowledgeRequest.properties.ids
    update:
      x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=100' }
