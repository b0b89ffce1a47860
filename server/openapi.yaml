openapi: 3.0.3
info:
  title: Wardwell API
  version: 1.0.0
  description: |
    Text is trimmed before it is validated, and its length is counted in code points.
    A response omits an optional field that has no value.
    Every response has a `Date` header, from which a client can correct its clock.
security:
  - sessionToken: []

paths:
  /auth/authorize:
    get:
      operationId: startSignIn
      tags: [auth]
      summary: Redirects the browser to the OpenID Connect provider.
      security: []
      parameters:
        - { name: redirect_uri, in: query, required: true, schema: { type: string } }
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 512 } }
        - { name: code_challenge, in: query, required: true, schema: { type: string } }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
      responses:
        '302':
          description: >
            Redirect to the provider, or to `redirect_uri` with `error=server_error` if the
            provider's discovery fails.
        default: { $ref: '#/components/responses/Failure' }
  /auth/callback:
    get:
      operationId: finishSignIn
      tags: [auth]
      summary: Receives the provider's response and redirects the browser to the app.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302':
          description: >
            Redirect to `redirect_uri` with the app's `state` and either `code` (single use, valid
            for 60 s) or `error` (`access_denied`, `account_deactivated` or `server_error`).
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    post:
      operationId: createSession
      tags: [auth]
      summary: Exchanges a single-use code for a session token.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SessionRequest' } }
      responses:
        '200':
          description: The session.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSession
      tags: [auth]
      summary: Ends the session and its event streams.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getAccount
      tags: [account]
      summary: Returns the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Account' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Changes the caller's settings.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccountPatch' } }
      responses:
        '200':
          description: The account.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Account' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the caller's identity and sessions. The last active admin gets 409.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }

  /hospitals:
    get:
      operationId: listHospitals
      tags: [areas]
      summary: Lists the hospitals that the caller may report to, by name.
      description: An account whose hospital link is fixed receives only its own hospital.
      responses:
        '200':
          description: The hospitals.
          content:
            application/json: { schema: { $ref: '#/components/schemas/HospitalList' } }
        default: { $ref: '#/components/responses/Failure' }
  /areas:
    get:
      operationId: listAreas
      tags: [areas]
      summary: Lists a hospital's areas by name. Only admins receive inactive areas and `qrToken`.
      parameters:
        - name: hospitalId
          in: query
          description: For a user whose hospital link is not fixed. Defaults to the linked hospital.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The areas.
          content:
            application/json: { schema: { $ref: '#/components/schemas/AreaList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createArea
      tags: [areas]
      summary: Adds an area (admin). The same name on the same floor gets 409 `duplicate_area`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AreaRequest' } }
      responses:
        '201':
          description: The area.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Area' } }
        default: { $ref: '#/components/responses/Failure' }
  /areas/by-token/{qrToken}:
    get:
      operationId: getAreaByToken
      tags: [areas]
      summary: Looks up a scanned code and links the user to its hospital.
      description: An unknown or inactive token gets 404 `area_not_found`.
      parameters:
        - { name: qrToken, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The area.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Area' } }
        default: { $ref: '#/components/responses/Failure' }
  /areas/import:
    post:
      operationId: importAreas
      tags: [areas]
      summary: Imports areas from CSV (admin), all or nothing. Rows match on name and floor.
      parameters:
        - $ref: '#/components/parameters/DryRun'
      requestBody: { $ref: '#/components/requestBodies/CsvFile' }
      responses:
        '200':
          description: The outcome of each row.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /areas/{id}:
    patch:
      operationId: updateArea
      tags: [areas]
      summary: Changes an area (admin). Its code stays the same.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AreaPatch' } }
      responses:
        '200':
          description: The area.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Area' } }
        default: { $ref: '#/components/responses/Failure' }

  /staff:
    get:
      operationId: listStaff
      tags: [staff]
      summary: Lists the hospital's staff and admins by name (admin).
      parameters:
        - name: skill
          in: query
          description: >
            Returns the eligible assignees instead: available first, then fewest open tasks, then
            longest since last assigned.
          schema: { $ref: '#/components/schemas/Category' }
      responses:
        '200':
          description: The staff records.
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createStaff
      tags: [staff]
      summary: Adds a staff record (admin). An e-mail in use gets 409 `duplicate_email`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/StaffRequest' } }
      responses:
        '201':
          description: The staff record.
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffMember' } }
        default: { $ref: '#/components/responses/Failure' }
  /staff/import:
    post:
      operationId: importStaff
      tags: [staff]
      summary: Imports staff from CSV (admin), all or nothing. Rows match on e-mail.
      parameters:
        - $ref: '#/components/parameters/DryRun'
      requestBody: { $ref: '#/components/requestBodies/CsvFile' }
      responses:
        '200':
          description: The outcome of each row.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /staff/{id}:
    patch:
      operationId: updateStaff
      tags: [staff]
      summary: Changes a staff record (admin).
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/StaffPatch' } }
      responses:
        '200':
          description: The staff record.
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffMember' } }
        default: { $ref: '#/components/responses/Failure' }

  /issues:
    get:
      operationId: listIssues
      tags: [issues]
      summary: Lists the issues in the caller's scope, newest first.
      parameters:
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/CategoryFilter'
        - $ref: '#/components/parameters/AreaFilter'
        - $ref: '#/components/parameters/AssigneeFilter'
        - $ref: '#/components/parameters/FromFilter'
        - $ref: '#/components/parameters/ToFilter'
        - $ref: '#/components/parameters/OverdueFilter'
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createIssue
      tags: [issues]
      summary: Reports an issue (user). Repeating an `id` returns that issue and creates nothing.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IssueRequest' } }
      responses:
        '201':
          description: The issue.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueDetail' } }
        default: { $ref: '#/components/responses/Failure' }
  /inbox:
    get:
      operationId: listInbox
      tags: [issues]
      summary: Lists issues that need reassignment, then new issues, each oldest first (admin).
      parameters:
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueList' } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/counts:
    get:
      operationId: getIssueCounts
      tags: [issues]
      summary: Counts the issues in the caller's scope.
      responses:
        '200':
          description: The counts.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueCounts' } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/statistics:
    get:
      operationId: getIssueStatistics
      tags: [issues]
      summary: Summarises the last `days` calendar days in hospital time, today included (admin).
      parameters:
        - { name: days, in: query, schema: { type: integer, minimum: 1, maximum: 90, default: 7 } }
      responses:
        '200':
          description: The figures.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueStatistics' } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/export:
    get:
      operationId: exportIssues
      tags: [issues]
      summary: Streams the filtered issues as CSV, in hospital time (admin).
      parameters:
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/CategoryFilter'
        - $ref: '#/components/parameters/AreaFilter'
        - $ref: '#/components/parameters/AssigneeFilter'
        - $ref: '#/components/parameters/FromFilter'
        - $ref: '#/components/parameters/ToFilter'
        - $ref: '#/components/parameters/OverdueFilter'
        - $ref: '#/components/parameters/SearchFilter'
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    get:
      operationId: getIssue
      tags: [issues]
      summary: Returns an issue. A missing issue gets the same 403 as one out of scope.
      responses:
        '200':
          description: The issue.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueDetail' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateIssue
      tags: [issues]
      summary: Corrects the category of an issue that is not final (admin).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IssuePatch' } }
      responses:
        '200':
          description: The issue.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueDetail' } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}/transition:
    post:
      operationId: transitionIssue
      tags: [issues]
      summary: Applies an action. Repeating an `updateId` returns the issue and writes nothing.
      description: >
        An issue out of scope, or an action of another role, gets 403. An action that the status
        does not allow gets 409 `illegal_transition`.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TransitionRequest' } }
      responses:
        '200':
          description: The issue.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssueDetail' } }
        default: { $ref: '#/components/responses/Failure' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Stores a JPEG, MP4 or MOV file. Repeating an `id` returns the first result.
      description: >
        Only its owner can read the file until a report or an update attaches it. It is deleted
        after 24 hours unattached. Only staff upload video. An account holds at most 100 unattached
        files or 500 MB of them; more gets 429.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, issueId, file]
              properties:
                id: { type: string, format: uuid }
                issueId: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file.
          content:
            application/json: { schema: { $ref: '#/components/schemas/MediaUpload' } }
        default: { $ref: '#/components/responses/Failure' }
  /media/{id}:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Streams a file, with Range support. A removed file gets 410 `media_removed`.
      parameters:
        - name: size
          in: query
          description: Images only.
          schema: { type: string, enum: [thumbnail] }
      responses:
        '200': { $ref: '#/components/responses/MediaFile' }
        '206': { $ref: '#/components/responses/MediaFile' }
        '304': { description: Not modified. }
        '412': { description: A precondition header failed. }
        '416': { description: The range starts after the end of the file. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMedia
      tags: [media]
      summary: Deletes an attached file, in any status (admin). The timeline keeps a marker.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: streamEvents
      tags: [notifications]
      summary: Streams server-sent events until the session ends.
      description: |
        Each event's data is a JSON object that holds ids only. A comment line is sent every 20 s.

        | Event | Data | Meaning |
        |---|---|---|
        | `ready` | `{}` | The stream is open. Changes before it may have been missed. |
        | `issue` | `{issueId}` | An issue in the caller's scope, or one that just left it, changed. |
        | `staff` | `{}` | A staff record changed (admins). |
        | `area` | `{}` | An area changed (admins). |
        | `account` | `{}` | The caller's account changed. |
        | `notification` | `{issueId?}` | `GET /notifications` has a new item. |
      responses:
        '200':
          description: The stream.
          content:
            text/event-stream: { schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: Lists up to 100 unacknowledged notifications, oldest first.
      responses:
        '200':
          description: The notifications, in the account's locale.
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationList' } }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      tags: [notifications]
      summary: Marks the caller's notifications as delivered. Other ids are ignored.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AcknowledgeRequest' } }
      responses:
        '204': { description: Acknowledged. }
        default: { $ref: '#/components/responses/Failure' }

  /healthz:
    get:
      operationId: checkHealth
      tags: [operations]
      summary: Reports that the process is serving.
      security: []
      responses:
        '200':
          description: Serving.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Health' } }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [operations]
      summary: Reports that the database is reachable and migrated.
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Health' } }
        default: { $ref: '#/components/responses/Failure' }

# Limits on file contents, which JSON Schema cannot express.
x-limits:
  imageMaxBytes: 5242880
  imageMaxPixels: 2048
  videoMaxBytes: 104857600
  videoMaxSeconds: 60
  importMaxBytes: 2097152
  importMaxRows: 10000

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ResourceId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    DryRun:
      name: dryRun
      in: query
      description: Previews the import. Without it, a refused row gets 422 `import_refused`.
      schema: { type: boolean }
    StatusFilter:
      name: status
      in: query
      schema: { type: array, items: { $ref: '#/components/schemas/Status' } }
    CategoryFilter: { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
    AreaFilter: { name: areaId, in: query, schema: { type: string, format: uuid } }
    AssigneeFilter: { name: assigneeId, in: query, schema: { type: string, format: uuid } }
    FromFilter:
      name: from
      in: query
      description: First creation date, inclusive, in the hospital's time zone.
      schema: { type: string, format: date }
    ToFilter:
      name: to
      in: query
      description: Last creation date, inclusive, in the hospital's time zone.
      schema: { type: string, format: date }
    OverdueFilter: { name: overdue, in: query, schema: { type: boolean } }
    SearchFilter:
      name: search
      in: query
      description: >
        An issue number, with or without `#`, or the beginnings of words in the description, room
        label or area name.
      schema: { type: string, maxLength: 100 }
    PageCursor: { name: cursor, in: query, schema: { type: string } }
    PageLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 50 }

  requestBodies:
    CsvFile:
      required: true
      content:
        text/csv: { schema: { type: string, format: binary } }

  responses:
    Failure:
      description: The request failed and wrote nothing.
      content:
        application/json: { schema: { $ref: '#/components/schemas/Error' } }
    MediaFile:
      description: The file, or the requested range of it.
      content:
        image/jpeg: { schema: { type: string, format: binary } }
        video/mp4: { schema: { type: string, format: binary } }
        video/quicktime: { schema: { type: string, format: binary } }

  schemas:
    Role: { type: string, enum: [user, staff, admin] }
    StaffRole: { type: string, enum: [staff, admin] }
    Locale: { type: string, enum: [en, es, hi] }
    Category: { type: string, enum: [cleaning, noise, maintenance, staff_shortage] }
    Status:
      type: string
      enum: [new, assigned, in_progress, work_done, resolved, rejected, cancelled]
    Action:
      type: string
      enum: [assign, start, note, work_done, send_back, resolve, reject, cancel]
    UpdateKind:
      type: string
      enum:
        - created
        - assigned
        - started
        - note
        - work_done
        - sent_back
        - resolved
        - rejected
        - cancelled
        - category_changed
    MediaType: { type: string, enum: [image, video] }

    ErrorCode:
      type: string
      enum:
        - malformed_request # 400
        - invalid_grant # 400
        - unauthenticated # 401
        - account_deactivated # 401
        - forbidden # 403
        - not_found # 404
        - area_not_found # 404
        - method_not_allowed # 405
        - request_timeout # 408
        - illegal_transition # 409
        - version_conflict # 409
        - hospital_mismatch # 409
        - last_admin # 409
        - duplicate_area # 409
        - duplicate_email # 409
        - id_conflict # 409
        - media_removed # 410
        - payload_too_large # 413
        - image_too_large # 413
        - video_too_large # 413
        - unsupported_media_type # 415
        - csv_not_unicode # 415
        - validation_failed # 422
        - assignee_not_eligible # 422
        - media_not_found # 422
        - image_dimensions_exceeded # 422
        - video_too_long # 422
        - video_unreadable # 422
        - csv_header_missing # 422
        - csv_malformed # 422
        - csv_too_many_rows # 422
        - import_refused # 422
        - rate_limited # 429
        - internal_error # 500
        - service_unavailable # 503
        - storage_full # 507
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. Clients map `code` to their text. }
        fields:
          type: object
          description: >
            The reason for each refused field, by field name. `csv_malformed` has `rowNumber`, and
            `csv_header_missing` has an entry for each missing column.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    SessionRequest:
      type: object
      required: [code, codeVerifier]
      properties:
        code: { type: string, minLength: 1, maxLength: 128 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
    Session:
      type: object
      required: [token]
      properties:
        token: { type: string }

    Hospital:
      type: object
      required: [id, name, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string, description: IANA name. }
    HospitalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Hospital' } }
        nextCursor: { type: string, nullable: true }

    Account:
      type: object
      required: [id, email, displayName, role, skills, available, notificationsEnabled, locale]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, description: Empty if the provider sent none. }
        displayName: { type: string, description: Empty if the provider sent none. }
        role: { $ref: '#/components/schemas/Role' }
        department: { type: string }
        skills: { type: array, items: { $ref: '#/components/schemas/Category' } }
        available: { type: boolean }
        notificationsEnabled: { type: boolean }
        pushId: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        hospitalId: { type: string, format: uuid }
        hospitalName: { type: string }
        hospitalTimeZone: { type: string }
        appDownloadUrl: { type: string, description: For printed signs. Admins only. }
    AccountPatch:
      type: object
      properties:
        notificationsEnabled: { type: boolean }
        pushId:
          type: string
          nullable: true
          maxLength: 200
          description: Null or empty clears it. So does signing out of the session that set it.
        locale: { $ref: '#/components/schemas/Locale' }
        available: { type: boolean, description: Staff only. }

    Area:
      type: object
      required: [id, hospitalId, name, active]
      properties:
        id: { type: string, format: uuid }
        hospitalId: { type: string, format: uuid }
        name: { type: string }
        floor: { type: string }
        active: { type: boolean }
        qrToken: { type: string, description: Admins only. }
    AreaList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Area' } }
        nextCursor: { type: string, nullable: true }
    AreaRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        floor: { type: string, nullable: true, maxLength: 30 }
        active: { type: boolean }
    AreaPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        floor: { type: string, nullable: true, maxLength: 30, description: Null or empty clears. }
        active: { type: boolean }

    StaffMember:
      type: object
      required:
        - id
        - email
        - displayName
        - firstName
        - role
        - skills
        - available
        - active
        - hasSignedIn
        - openTaskCount
        - overdueTaskCount
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        firstName: { type: string }
        role: { $ref: '#/components/schemas/StaffRole' }
        department: { type: string }
        skills: { type: array, items: { $ref: '#/components/schemas/Category' } }
        available: { type: boolean }
        active: { type: boolean }
        hasSignedIn: { type: boolean }
        openTaskCount: { type: integer }
        overdueTaskCount: { type: integer }
    StaffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        nextCursor: { type: string, nullable: true }
    StaffRequest:
      type: object
      required: [email, displayName, role]
      properties:
        email: { type: string, format: email, maxLength: 254 }
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: '#/components/schemas/StaffRole' }
        department: { type: string, nullable: true, maxLength: 60 }
        skills: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Category' } }
        available: { type: boolean }
        active: { type: boolean }
    StaffPatch:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
          description: Can change only until the record's owner has signed in.
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: '#/components/schemas/StaffRole' }
        department:
          type: string
          nullable: true
          maxLength: 60
          description: Null or empty clears.
        skills: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Category' } }
        available: { type: boolean }
        active: { type: boolean }

    Issue:
      type: object
      required:
        - id
        - issueNumber
        - areaId
        - areaName
        - category
        - description
        - status
        - version
        - createdAt
        - overdue
        - needsReassignment
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        issueNumber: { type: integer }
        areaId: { type: string, format: uuid }
        areaName: { type: string }
        areaFloor: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        description: { type: string, description: Empty once erased with the reporter's account. }
        roomLabel: { type: string }
        status: { $ref: '#/components/schemas/Status' }
        version: { type: integer, description: Increases with every change except a note. }
        assigneeId: { type: string, format: uuid, description: Staff and admins only. }
        assigneeFirstName: { type: string, description: Absent for a deleted account. }
        assigneeName: { type: string, description: Staff and admins only. }
        assigneeDepartment: { type: string, description: Staff and admins only. }
        createdAt: { type: string, format: date-time }
        assignedAt: { type: string, format: date-time }
        workDoneAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        rejectReason: { type: string }
        dueAt:
          type: string
          format: date-time
          description: The issue is overdue after this instant. Absent if its status has no limit.
        overdue: { type: boolean }
        needsReassignment: { type: boolean }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/Action' } }
    IssueDetail:
      allOf:
        - $ref: '#/components/schemas/Issue'
        - type: object
          required: [canChangeCategory, updates, media]
          properties:
            canChangeCategory: { type: boolean }
            updates:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/Update' }
            media:
              type: array
              description: In the order attached.
              items: { $ref: '#/components/schemas/Media' }
    IssueList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Issue' } }
        nextCursor: { type: string, nullable: true }
    IssueRequest:
      type: object
      description: Holds exactly one of `areaId` and `qrToken`.
      required: [id, category, description]
      properties:
        id: { type: string, format: uuid }
        areaId: { type: string, format: uuid }
        qrToken: { type: string, pattern: '^[A-Za-z0-9_-]{22}$' }
        category: { $ref: '#/components/schemas/Category' }
        description: { type: string, minLength: 10, maxLength: 1000 }
        roomLabel: { type: string, maxLength: 40 }
        mediaIds:
          type: array
          description: Images. An id that is not the caller's upload gets 422 `media_not_found`.
          maxItems: 4
          items: { type: string, format: uuid }
    IssuePatch:
      type: object
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        expectedVersion: { type: integer }
    TransitionRequest:
      type: object
      required: [updateId, action]
      properties:
        updateId: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/Action' }
        assigneeId: { type: string, format: uuid, description: Required for `assign`. }
        expectedVersion:
          type: integer
          description: Required for `assign`. A stale value gets 409 `version_conflict`.
        note:
          type: string
          description: Required for `note`, `work_done`, `send_back` and `reject`.
          minLength: 1
          maxLength: 500
        mediaIds:
          type: array
          description: Images or one video, for `note` and `work_done`.
          maxItems: 4
          items: { type: string, format: uuid }
    Update:
      type: object
      required: [id, kind, authorRole, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/UpdateKind' }
        note: { type: string }
        authorRole: { $ref: '#/components/schemas/Role' }
        authorName: { type: string, description: Staff and admins only. Never the reporter's. }
        assigneeId: { type: string, format: uuid, description: '`assigned`; not sent to users.' }
        assigneeFirstName: { type: string, description: '`assigned` only.' }
        category: { $ref: '#/components/schemas/Category' }
        previousCategory: { $ref: '#/components/schemas/Category' }
        createdAt: { type: string, format: date-time }
    IssueCounts:
      type: object
      required: [new, assigned, inProgress, workDone, open, overdue, needsReassignment]
      properties:
        new: { type: integer }
        assigned: { type: integer }
        inProgress: { type: integer }
        workDone: { type: integer }
        open: { type: integer, description: All issues that are not final. }
        overdue: { type: integer }
        needsReassignment: { type: integer }
        inbox: { type: integer, description: Admins only. }
        resolved:
          type: integer
          maximum: 100
          description: Users and staff only. Counting stops at the maximum.
    IssueStatistics:
      type: object
      required: [from, to, days, categories, areas]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        medianSecondsToAssign:
          type: integer
          description: From report to first assignment, over issues first assigned in the period.
        medianSecondsToResolve:
          type: integer
          description: From report to resolution, over issues resolved in the period.
        onTimeShare:
          type: number
          format: double
          description: Of the issues resolved in the period, the share that was never overdue.
        days: { type: array, items: { $ref: '#/components/schemas/DayCount' } }
        categories:
          type: array
          description: Every category, most reports first.
          items: { $ref: '#/components/schemas/CategoryCount' }
        areas:
          type: array
          description: The five areas with the most reports.
          items: { $ref: '#/components/schemas/AreaCount' }
    DayCount:
      type: object
      required: [date, reportedCount, resolvedCount]
      properties:
        date: { type: string, format: date }
        reportedCount: { type: integer }
        resolvedCount: { type: integer }
    CategoryCount:
      type: object
      required: [category, issueCount]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        issueCount: { type: integer }
    AreaCount:
      type: object
      required: [areaId, areaName, issueCount]
      properties:
        areaId: { type: string, format: uuid }
        areaName: { type: string }
        areaFloor: { type: string }
        issueCount: { type: integer }

    Media:
      type: object
      required: [id, type, bytes, createdAt]
      properties:
        id: { type: string, format: uuid }
        updateId: { type: string, format: uuid, description: Absent for the report's own photos. }
        type: { $ref: '#/components/schemas/MediaType' }
        bytes: { type: integer, format: int64 }
        durationSec: { type: integer }
        createdAt: { type: string, format: date-time }
        removedAt: { type: string, format: date-time }
    MediaUpload:
      type: object
      required: [id, objectKey, type, bytes]
      properties:
        id: { type: string, format: uuid }
        objectKey: { type: string }
        type: { $ref: '#/components/schemas/MediaType' }
        bytes: { type: integer, format: int64 }
        durationSec: { type: integer }

    ImportResult:
      type: object
      required: [addedCount, changedCount, unchangedCount, refusedCount, ignoredColumns, rows]
      properties:
        addedCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        refusedCount: { type: integer }
        ignoredColumns:
          type: array
          description: Header cells that name no importable column.
          items: { type: string }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
    ImportRow:
      type: object
      required: [rowNumber, outcome, label]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet numbers it. }
        outcome: { type: string, enum: [added, changed, unchanged, refused] }
        label: { type: string, description: The row's name cell. }
        detail: { type: string, description: The row's floor or e-mail cell. }
        changedColumns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowError' } }
    ImportColumn: { type: string, enum: [name, floor, email, role, department, skills] }
    ImportRowError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum: [required, too_long, invalid_value, duplicate_row, extra_cells, last_admin]
        message: { type: string }
        column: { $ref: '#/components/schemas/ImportColumn' }
        value: { type: string, description: For `invalid_value`. }
        maxLength: { type: integer, description: For `too_long`. }
        firstRowNumber: { type: integer, description: For `duplicate_row`. }

    Notification:
      type: object
      required: [id, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        issueId: { type: string, format: uuid, description: Absent for an overdue summary. }
        title: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    AcknowledgeRequest:
      type: object
      required: [ids]
      properties:
        ids: { type: array, minItems: 1, maxItems: 100, items: { type: string, format: uuid } }
